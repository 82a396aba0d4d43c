module.exports = require('../mobile/createMetroConfig.cjs').createMetroConfig(__dirname);
