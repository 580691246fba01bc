<resources>
    <color name="accent">#17804F</color>
    <color name="ic_launcher_background">#5B3FD1</color>
    <color name="window_background">#FFF8EE</color>
</resources>
