<resources>
    <string name="app_name" translatable="false">Linelight</string>
</resources>
