<resources>
    <string name="app_name">Nibblecrate</string>
</resources>
