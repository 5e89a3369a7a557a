<resources>
    <string name="capture_channel_name">Grabación de viajes</string>
    <string name="drive_check_title">Comprobando si conduces</string>
    <string name="manual_capture_title">Grabando tu viaje</string>
    <string name="capture_body">Tu ruta se queda en este teléfono.</string>
    <string name="refusal_channel_name">Problemas de detección</string>
    <string name="refusal_title">Hexmile no pudo empezar a grabar</string>
    <string name="refusal_body">Tu teléfono lo impidió. Cuando estaciones, abre Hexmile para solucionarlo.</string>
</resources>
