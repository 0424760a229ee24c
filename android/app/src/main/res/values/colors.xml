<resources>
    <color name="navy">#233E55</color>
    <color name="page">#F6F8FA</color>
</resources>
