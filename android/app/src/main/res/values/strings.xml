<resources>
    <string name="app_name">Yardlight</string>
</resources>
