<resources>
    <color name="bootsplash_background">#1c1c1c</color>
    <color name="ic_launcher_background">#1c1c1c</color>
    <color name="accent">#e4760f</color>
</resources>
