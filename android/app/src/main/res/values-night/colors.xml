<resources>
    <color name="accent">#4FD096</color>
    <color name="page">#0A0F12</color>
</resources>
