import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from "expo/config-plugins";

import { withMainFiles } from "./withMainFiles";

type LinkActivity = {
  className: string;
  url: string;
  /** The intent action with which other apps start it. Without one, it is not exported. */
  action?: string;
};

function buildActivitySource(packageName: string, { className, url }: LinkActivity): string {
  return `package ${packageName}

import android.app.Activity
import android.content.Intent
import android.net.Uri
import android.os.Bundle

/** Opens ${url} in the main activity. */
class ${className} : Activity() {
  override fun onCreate(savedInstanceState: Bundle?) {
    super.onCreate(savedInstanceState)
    val linkIntent = Intent(Intent.ACTION_VIEW, Uri.parse("${url}"), this, MainActivity::class.java)
    startActivity(linkIntent.addFlags(Intent.FLAG_ACTIVITY_NEW_TASK))
    finish()
  }
}
`;
}

/** Adds an invisible activity, in a task of its own, that forwards `url` to the main activity. */
export const withLinkActivity: ConfigPlugin<LinkActivity> = (config, activity) => {
  const packageName = config.android?.package;
  if (!packageName) throw new Error("withLinkActivity requires android.package");
  const { className, action } = activity;
  const activityName = `.${className}`;

  const configWithSource = withMainFiles(config, {
    [`java/${packageName.replaceAll(".", "/")}/${className}.kt`]: buildActivitySource(
      packageName,
      activity,
    ),
  });
  return withAndroidManifest(configWithSource, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.activity = [
      ...(application.activity ?? []).filter(({ $ }) => $["android:name"] !== activityName),
      {
        $: {
          "android:name": activityName,
          "android:exported": action ? "true" : "false",
          "android:taskAffinity": "",
          "android:excludeFromRecents": "true",
          "android:theme": "@android:style/Theme.Translucent.NoTitleBar",
        },
        ...(action && { "intent-filter": [{ action: [{ $: { "android:name": action } }] }] }),
      },
    ];
    return modConfig;
  });
};
