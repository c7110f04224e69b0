<resources>
    <color name="navy">#0B1F3F</color>
</resources>
