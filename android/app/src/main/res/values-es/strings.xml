<resources>
    <string name="capture_channel_name">Grabación de viajes</string>
    <string name="capture_notification_title">La grabación de viajes está activa</string>
    <string name="capture_notification_body">Tu ruta se queda en este teléfono.</string>
</resources>
