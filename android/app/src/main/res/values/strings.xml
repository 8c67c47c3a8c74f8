<resources>
    <string name="app_name">Sightcone</string>
</resources>
