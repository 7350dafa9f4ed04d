<resources>
    <style name="AppTheme" parent="Theme.AppCompat.NoActionBar">
        <!-- Also the launch screen: Android 12 and later draw the launcher icon on this color. -->
        <item name="android:windowBackground">@color/launch_background</item>
        <item name="android:statusBarColor">@color/launch_background</item>
        <item name="android:navigationBarColor">@color/launch_background</item>
        <!-- Text cursor and selection handles. -->
        <item name="colorAccent">@color/accent</item>
        <!-- Text inputs draw their own frame, without the theme's underline. -->
        <item name="android:editTextBackground">@android:color/transparent</item>
    </style>
</resources>
