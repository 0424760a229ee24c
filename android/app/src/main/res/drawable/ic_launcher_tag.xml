<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp"
    android:viewportWidth="108" android:viewportHeight="108">
    <group android:rotation="45" android:pivotX="54" android:pivotY="54">
        <group android:translateX="-2">
            <path android:fillColor="#F7B32B" android:fillType="evenOdd" android:pathData="M41 39H77a4 4 0 0 1 4 4V65a4 4 0 0 1 -4 4H41L28.5 56.5a3.5 3.5 0 0 1 0 -5ZM36 54a3.5 3.5 0 1 0 7 0a3.5 3.5 0 1 0 -7 0ZM49 45h3.5v18h-3.5ZM54.5 45h1.5v18h-1.5ZM58 45h1.5v18h-1.5ZM62 45h4v18h-4ZM68 45h1.5v18h-1.5ZM72 45h3v18h-3Z" />
        </group>
    </group>
</vector>
