<resources>
    <string name="pause">Pause</string>
    <string name="stop">Stop</string>
    <string name="emergency_stop">Emergency stop</string>
    <string name="no_answer">No answer. Use the phone.</string>
    <string name="connecting_title">Connecting…</string>
    <string name="connecting_hint">Looking for your phone.</string>
    <string name="unreachable_title">Phone unreachable</string>
    <string name="unreachable_hint">Keep it close, with Linelight open.</string>
    <string name="no_session_title">No timer open</string>
    <string name="no_session_hint">Choose a format in Linelight on your phone.</string>
    <string name="ambient_hint">Tap to see the timer</string>
</resources>
