const { withAndroidManifest } = require('expo/config-plugins');

const WHATSAPP_SCHEME = 'whatsapp';

const WHATSAPP_INTENT = {
  action: [{ $: { 'android:name': 'android.intent.action.VIEW' } }],
  data: [{ $: { 'android:scheme': WHATSAPP_SCHEME } }],
};

/** From Android 11, `canOpenURL` finds only the apps whose intents the manifest declares under `<queries>`. */
module.exports = function withWhatsAppQuery(config) {
  return withAndroidManifest(config, (modConfig) => {
    const { manifest } = modConfig.modResults;
    const [queries = {}, ...otherQueries] = manifest.queries ?? [];
    const otherIntents = (queries.intent ?? []).filter(({ data }) => data?.[0].$['android:scheme'] !== WHATSAPP_SCHEME);
    manifest.queries = [{ ...queries, intent: [...otherIntents, WHATSAPP_INTENT] }, ...otherQueries];
    return modConfig;
  });
};
