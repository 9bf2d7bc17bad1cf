<resources>
    <string name="app_name">Quidflip</string>
</resources>
