<resources>
    <string name="app_name">FocusedWriting</string>
</resources>
