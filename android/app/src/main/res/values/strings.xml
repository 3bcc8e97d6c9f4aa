<resources>
    <string name="app_name">Aisleway</string>
</resources>
