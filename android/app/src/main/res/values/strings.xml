<resources>
    <string name="app_name">Ridgetine</string>
</resources>
