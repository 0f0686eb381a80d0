<?xml version="1.0" encoding="utf-8"?>
<!-- A server on the home network has its own authority, which its family installs as a user’s. -->
<network-security-config>
    <base-config cleartextTrafficPermitted="false">
        <trust-anchors>
            <certificates src="system" />
            <certificates src="user" />
        </trust-anchors>
    </base-config>
</network-security-config>
