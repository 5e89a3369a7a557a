<resources>
    <string name="app_name" translatable="false">Hexmile</string>
    <string name="capture_channel_name">Drive recording</string>
    <string name="drive_check_title">Checking for a drive</string>
    <string name="manual_capture_title">Recording your drive</string>
    <string name="capture_body">Your route stays on this phone.</string>
    <string name="refusal_channel_name">Auto-detect problems</string>
    <string name="refusal_title">Hexmile couldn’t start recording</string>
    <string name="refusal_body">Your phone blocked it. Once you’ve parked, open Hexmile to fix this.</string>
</resources>
