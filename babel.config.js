module.exports = {
  presets: ['babel-preset-expo'],
  // Drizzle's migration index imports each .sql file as a string.
  plugins: [['inline-import', { extensions: ['.sql'] }]],
};
