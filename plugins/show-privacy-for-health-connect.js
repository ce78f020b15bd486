const { withMainActivity } = require('expo/config-plugins');

const ANCHOR = '  override fun onCreate(savedInstanceState: Bundle?) {\n';

const redirect = (scheme) => `  private fun linkToPrivacyPage(asked: android.content.Intent?) {
    if (asked == null) return
    if (asked.action != "androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE" && asked.action != "android.intent.action.VIEW_PERMISSION_USAGE") return
    asked.action = android.content.Intent.ACTION_VIEW
    asked.data = android.net.Uri.parse("${scheme}://settings/privacy")
  }

  override fun onNewIntent(intent: android.content.Intent) {
    linkToPrivacyPage(intent)
    super.onNewIntent(intent)
  }

${ANCHOR}    linkToPrivacyPage(intent)
`;

/** The privacy link in Health Connect's permission sheet only opens the app; this turns it into a link to the page. */
module.exports = (config) =>
  withMainActivity(config, (mod) => {
    const { contents } = mod.modResults;
    if (contents.includes('linkToPrivacyPage')) return mod;
    if (!contents.includes(ANCHOR))
      throw new Error('MainActivity has changed: update plugins/show-privacy-for-health-connect.js');
    mod.modResults.contents = contents.replace(ANCHOR, redirect(config.scheme));
    return mod;
  });
