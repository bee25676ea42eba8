<manifest xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools">

    <!--
      The manifest merger copies a library's maxSdkVersion to the app's permission. background-fetch's
      Maven dependency would so end SCHEDULE_EXACT_ALARM at Android 13, hence tools:remove on each.
    -->

    <!-- Sync with the server; look up medication names. -->
    <uses-permission android:name="android.permission.INTERNET" tools:remove="android:maxSdkVersion" />
    <!-- Send queued entries when the connection returns. -->
    <uses-permission android:name="android.permission.ACCESS_NETWORK_STATE" tools:remove="android:maxSdkVersion" />
    <!-- Calendar sync: list calendars, then add, update and remove the app's own events. -->
    <uses-permission android:name="android.permission.READ_CALENDAR" tools:remove="android:maxSdkVersion" />
    <uses-permission android:name="android.permission.WRITE_CALENDAR" tools:remove="android:maxSdkVersion" />
    <!-- Dose reminders, fever alerts and caregiver updates. -->
    <uses-permission android:name="android.permission.POST_NOTIFICATIONS" tools:remove="android:maxSdkVersion" />
    <!-- Show a dose reminder at its exact time. -->
    <uses-permission android:name="android.permission.SCHEDULE_EXACT_ALARM" tools:remove="android:maxSdkVersion" />
    <!-- Restore reminders and background sync after a restart. -->
    <uses-permission android:name="android.permission.RECEIVE_BOOT_COMPLETED" tools:remove="android:maxSdkVersion" />
    <!-- Finish a background sync or a reminder before the processor sleeps. -->
    <uses-permission android:name="android.permission.WAKE_LOCK" tools:remove="android:maxSdkVersion" />
    <!-- Haptic feedback and notification vibration. -->
    <uses-permission android:name="android.permission.VIBRATE" tools:remove="android:maxSdkVersion" />

    <!--
      Libraries declare these for features that the app does not use. Photos need no permission:
      they come from the system's camera app and photo picker.
    -->
    <uses-permission android:name="android.permission.ACCESS_NOTIFICATION_POLICY" tools:node="remove" />
    <uses-permission android:name="android.permission.ACCESS_WIFI_STATE" tools:node="remove" />
    <uses-permission android:name="android.permission.FOREGROUND_SERVICE" tools:node="remove" />
    <uses-permission android:name="android.permission.READ_EXTERNAL_STORAGE" tools:node="remove" />
    <uses-permission android:name="android.permission.USE_BIOMETRIC" tools:node="remove" />
    <uses-permission android:name="android.permission.USE_FINGERPRINT" tools:node="remove" />
    <uses-permission android:name="android.permission.WRITE_EXTERNAL_STORAGE" tools:node="remove" />

    <queries>
        <!-- Call the care team. -->
        <intent>
            <action android:name="android.intent.action.VIEW" />
            <data android:scheme="tel" />
        </intent>
        <!-- Open a resource. -->
        <intent>
            <action android:name="android.intent.action.VIEW" />
            <category android:name="android.intent.category.BROWSABLE" />
            <data android:scheme="https" />
        </intent>
        <!-- Correct the phone's clock. Linking.sendIntent resolves the activity before it starts it. -->
        <intent>
            <action android:name="android.settings.DATE_SETTINGS" />
        </intent>
    </queries>

    <!-- The React Native Gradle plugin allows cleartext traffic in debug builds only. -->
    <application
        android:name=".MainApplication"
        android:allowBackup="false"
        android:dataExtractionRules="@xml/data_extraction_rules"
        android:fullBackupContent="false"
        android:icon="@mipmap/ic_launcher"
        android:label="@string/app_name"
        android:supportsRtl="false"
        android:theme="@style/AppTheme"
        android:usesCleartextTraffic="${usesCleartextTraffic}"
        tools:replace="android:allowBackup,android:supportsRtl">
        <activity
            android:name=".MainActivity"
            android:configChanges="keyboard|keyboardHidden|orientation|screenLayout|screenSize|smallestScreenSize|uiMode"
            android:exported="true"
            android:launchMode="singleTask"
            android:screenOrientation="portrait"
            android:theme="@style/LaunchTheme"
            android:windowSoftInputMode="adjustResize">
            <intent-filter>
                <action android:name="android.intent.action.MAIN" />
                <category android:name="android.intent.category.LAUNCHER" />
            </intent-filter>
        </activity>
    </application>
</manifest>
