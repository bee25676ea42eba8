<resources>
    <string name="app_name">Goldcrest</string>
</resources>
