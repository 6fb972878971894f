export default {
  name: "Hopperwise",
  slug: "hopperwise-dev",
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  web: { favicon: "../mobile/assets/images/splash-light.png" },
};
