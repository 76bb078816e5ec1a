import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";

import { getAttemptsReference, getLinkReference } from "./documents";

export async function deleteLink(uid: string): Promise<void> {
  const link = getLinkReference(uid);
  // Without the link the rules refuse uploads, so that no day arrives during the recursive delete.
  await link.delete();
  await getFirestore().recursiveDelete(link);
}

/** The user goes last, because a retry after an interruption needs the user's credential. */
export async function deleteUserData(uid: string): Promise<void> {
  await deleteLink(uid);
  await getAttemptsReference(uid).delete();
  // Unlike `deleteUser`, this counts a user who is already gone as deleted.
  const [failure] = (await getAuth().deleteUsers([uid])).errors;
  if (failure) throw new Error(`User deletion failed: code=${failure.error.code}`);
}
