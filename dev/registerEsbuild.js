// For `node --require`. Plain esbuild-register cannot load the modules of a
// "type": "module" package, and the app imports its schemas from functions/.
require('esbuild-register/dist/node').register({format: 'cjs'});
