// Metro compiles global.css; Jest does not, so screen tests render without class styles.
module.exports = {};
