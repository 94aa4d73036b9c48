const {getDefaultConfig} = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Evaluates a module at its first use, so that launch does not pay for the editor, the backup or the planner.
config.transformer.getTransformOptions = () => ({transform: {experimentalImportSupport: false, inlineRequires: true}});

module.exports = config;
