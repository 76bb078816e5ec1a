import type { EmulatorAddresses } from "@/dev/firebase/connectEmulators";

// Both differ from those of `npm run dev`, so that the two can run at the same time.
export const TEST_PROJECT_ID = "demo-ebbline-test";
export const TEST_ADDRESSES: EmulatorAddresses = {
  auth: { host: "127.0.0.1", port: 19099 },
  firestore: { host: "127.0.0.1", port: 18080 },
  functions: { host: "127.0.0.1", port: 15001 },
};
