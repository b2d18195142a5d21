<resources>
    <string name="app_name">Overlink</string>
    <string name="connection_channel_name">Connection</string>
    <string name="disconnect">Disconnect</string>
    <string name="background_ptt_label">Overlink background PTT</string>
    <string name="background_ptt_description">Lets the PTT key that you learned in Overlink work while another app or the lock screen is showing. It handles only that key, and only while Overlink is connected. It cannot read your screen, logs nothing and sends nothing off this phone.</string>
</resources>
