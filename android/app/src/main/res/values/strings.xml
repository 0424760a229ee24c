<resources>
    <string name="app_name">MovingInventory</string>
</resources>
