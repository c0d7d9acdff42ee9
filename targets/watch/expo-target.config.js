/** @type {import('@bacons/apple-targets/app.plugin').Config} */
module.exports = {
  type: 'watch',
  name: 'OvenbellWatch',
  displayName: 'Ovenbell',
  bundleIdentifier: '.watchkitapp',
  deploymentTarget: '10.0',
  icon: '../../assets/images/icon.png',
  frameworks: ['WatchConnectivity'],
  // The dark palette of constants/colors.ts. A test keeps the two equal.
  colors: {
    canvas: '#211A15',
    card: '#2E251E',
    text: '#FEF7EA',
    textSecondary: '#D1C5B3',
    heat: '#F9954D',
    onPrimary: '#33291F',
  },
};
