import { REPOSITORY_ROOT, spawnEmulators } from "@/dev/firebase/spawnEmulators";

import { TEST_ADDRESSES, TEST_PROJECT_ID } from "./testProject";

// The files share one database, so they run in band. Arguments go to Jest.
const jestArguments = [...process.argv.slice(2), "-i", "--selectProjects", "firebase"];
const quotedArguments = jestArguments.map((argument) => JSON.stringify(argument)).join(" ");

spawnEmulators({
  command: [
    "emulators:exec",
    "--log-verbosity",
    "QUIET",
    `cd "${REPOSITORY_ROOT}" && npx jest ${quotedArguments}`,
  ],
  projectId: TEST_PROJECT_ID,
  addresses: TEST_ADDRESSES,
  stdout: "inherit",
});
