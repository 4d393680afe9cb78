<resources>
    <string name="app_name">Gaan</string>
</resources>
