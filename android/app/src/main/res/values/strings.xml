<resources>
    <string name="app_name">Linelight</string>
</resources>
