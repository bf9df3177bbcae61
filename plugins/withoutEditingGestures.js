const { withAppDelegate } = require('expo/config-plugins');

const SWIFT_EXTENSION = `
extension UIViewController {
  open override var editingInteractionConfiguration: UIEditingInteractionConfiguration { .none }
}
`;

/**
 * Turns off iOS's three-finger undo, copy and paste gestures, which would cancel the touches of
 * three fingers that paint. Info.plist has no key for this.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withoutEditingGestures(expoConfig) {
  return withAppDelegate(expoConfig, (config) => {
    if (!config.modResults.contents.includes(SWIFT_EXTENSION)) {
      config.modResults.contents += SWIFT_EXTENSION;
    }
    return config;
  });
};
