<resources>
    <color name="brand">#2563eb</color>
    <color name="launch_background">#09090b</color>
</resources>
