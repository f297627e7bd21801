<resources>
    <string name="app_name">Doorcue</string>
</resources>
