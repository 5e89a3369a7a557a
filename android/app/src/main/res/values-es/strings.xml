<resources>
    <string name="capture_channel_name">Grabación de viajes</string>
    <string name="capture_notification_title">Comprobando si estás conduciendo</string>
    <string name="capture_notification_body">Tu ruta se queda en este teléfono.</string>
</resources>
