const { light, dark } = require('../../constants/palette.json');

const colorOf = (role) => ({ light: light[role], dark: dark[role] });
const ROLES = ['copyStrong', 'copyQuiet', 'cautionCopy', 'energyMark'];

/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) => ({
  type: 'widget',
  name: 'CaloriesWidget',
  displayName: config.name,
  bundleIdentifier: '.widget',
  deploymentTarget: '17.0',
  entitlements: { 'com.apple.security.application-groups': [config.extra.appGroup] },
  colors: {
    $accent: colorOf('action'),
    $widgetBackground: colorOf('panel'),
    ...Object.fromEntries(ROLES.map((role) => [role, colorOf(role)])),
  },
});
