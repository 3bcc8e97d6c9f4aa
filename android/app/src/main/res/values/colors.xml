<resources>
    <color name="brand">#0A7A4C</color>
    <color name="accent">@color/brand</color>
    <color name="page">#F3F6F8</color>
</resources>
