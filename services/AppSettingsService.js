export const buildAppSettingsQuery = () => ({ doc: "settings/app" });
