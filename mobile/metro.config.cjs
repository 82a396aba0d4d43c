module.exports = require('./createMetroConfig.cjs').createMetroConfig(__dirname);
