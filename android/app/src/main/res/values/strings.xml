<resources>
    <string name="app_name" translatable="false">Hexmile</string>
    <string name="capture_channel_name">Drive recording</string>
    <string name="capture_notification_title">Drive recording is on</string>
    <string name="capture_notification_body">Your route stays on this phone.</string>
</resources>
