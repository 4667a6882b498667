const { withGradleProperties } = require("expo/config-plugins");

/** Android gives AsyncStorage 6 MB unless told otherwise, which one vessel's history can fill. */
module.exports = (config) =>
  withGradleProperties(config, (project) => {
    const key = "AsyncStorage_db_size_in_MB";
    project.modResults = [
      ...project.modResults.filter((item) => item.key !== key),
      { type: "property", key, value: "512" },
    ];
    return project;
  });
