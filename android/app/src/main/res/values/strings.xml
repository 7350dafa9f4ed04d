<resources>
    <string name="app_name">Glowstring</string>
</resources>
