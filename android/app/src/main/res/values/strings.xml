<resources>
    <string name="app_name">Moving Inventory</string>
</resources>
