<resources>
    <string name="app_name">Hexmile</string>
</resources>
