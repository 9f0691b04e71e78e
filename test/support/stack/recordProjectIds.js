// A Jest setup file. The emulator cannot list its projects, so this records the
// id of each one that a test opens, for indexCheck.js.
jest.mock("firebase-admin/app", () => {
  const fs = jest.requireActual("node:fs");
  const admin = jest.requireActual("firebase-admin/app");
  return {
    ...admin,
    initializeApp(options, name) {
      const directory = process.env.TEST_PROJECTS_DIRECTORY;
      if (directory && options?.projectId) {
        fs.writeFileSync(`${directory}/${options.projectId}`, "");
      }
      return admin.initializeApp(options, name);
    },
  };
});
