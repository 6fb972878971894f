export default {
  name: "Hopperwise",
  slug: "hopperwise-dev",
  userInterfaceStyle: "automatic",
};
