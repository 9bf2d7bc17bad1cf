<resources>
    <string name="app_name">Quidflip Staging</string>
</resources>
