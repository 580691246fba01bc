<resources>
    <color name="accent">#5BD08A</color>
    <color name="window_background">#1B152B</color>
</resources>
