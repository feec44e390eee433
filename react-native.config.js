const path = require('node:path');

// Autolinking finds the packages in node_modules by itself. The local modules are listed here.
module.exports = {
  dependencies: {
    'document-access': { root: path.join(__dirname, 'modules/document-access') },
    'keyboard-shortcuts': { root: path.join(__dirname, 'modules/keyboard-shortcuts') },
  },
};
