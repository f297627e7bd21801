<?xml version="1.0" encoding="utf-8"?>
<!-- Fixed text. What is said about a trip is in core/Wording.kt and core/Card.kt. -->
<resources>
    <string name="app_name">Doorcue</string>

    <string name="channel_countdown">Countdown</string>
    <string name="channel_ringing">Ringing alarm</string>
    <string name="alarm_ringing">Alarm ringing</string>
    <string name="alarm_stop">Stop alarm</string>

    <string name="widget_small">Countdown, small</string>
    <string name="widget_small_description">The time until you leave.</string>
    <string name="widget_medium">Countdown, medium</string>
    <string name="widget_medium_description">The time until you leave, and how long the trip takes.</string>
    <string name="widget_large">Countdown, large</string>
    <string name="widget_large_description">The time until you leave, and the trips that follow.</string>
    <string name="widget_queue">Upcoming trips</string>
    <string name="widget_queue_description">When to leave for each of your next trips.</string>
    <string name="widget_later">Later</string>
    <string name="widget_nothing_later">No more trips</string>
    <string name="widget_no_trip">No trip</string>
    <string name="widget_add_trip">Add one</string>

    <!-- What the layouts say in the launcher's widget picker. -->
    <string name="picker_label">Leave in</string>
    <string name="picker_figure">35:00</string>
    <string name="picker_destination">Destination</string>
    <string name="picker_departure">Leave at 08:20</string>
    <string name="picker_travel">20 min drive</string>
    <string name="picker_arrival">Arrive by 08:45</string>
    <string name="picker_row_label">Leave at</string>
    <string name="picker_row_time">08:20</string>

    <string name="shortcut_short">Countdown</string>
    <string name="shortcut_long">When should I leave?</string>
    <string-array name="shortcut_phrases">
        <item>countdown</item>
        <item>when to leave</item>
        <item>when should I leave</item>
    </string-array>
</resources>
