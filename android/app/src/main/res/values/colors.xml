<resources>
    <color name="background">#F6F9F7</color>
    <color name="ic_launcher_background">#047857</color>
    <color name="primary">#047857</color>
</resources>
