// Metro compiles global.css; under Jest, `loadNativeStyles` does.
module.exports = {};
