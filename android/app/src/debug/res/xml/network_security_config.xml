<?xml version="1.0" encoding="utf-8"?>
<!-- As for releases, but Metro and a local server may use plain HTTP. -->
<network-security-config>
    <base-config cleartextTrafficPermitted="true">
        <trust-anchors>
            <certificates src="system" />
            <certificates src="@raw/lets_encrypt_roots" />
        </trust-anchors>
    </base-config>
</network-security-config>
