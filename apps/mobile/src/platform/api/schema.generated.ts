// Generated from the server's routes by `npm run generate`.

export interface paths {
    "/api/staff/queue-counts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Count the work waiting in each queue */
        get: operations["getQueueCounts"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/staff/record-options/{kind}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Find records for a picker */
        get: operations["listRecordOptions"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/staff/log": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Search the staff log */
        get: operations["listStaffLog"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/staff/log/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Read one staff log entry */
        get: operations["getStaffLogEntry"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/mall": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** The mall's business details and customer-service number */
        get: operations["getMallDetails"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/policies/{kind}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** A policy text in both languages */
        get: operations["getPolicy"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/staff/policies/{kind}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Publish the next version of a policy */
        put: operations["publishPolicy"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/diagnostics": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Count a batch of error and usage events */
        post: operations["sendDiagnostics"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/staff/diagnostics": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get errors by app version and the funnel from view to paid */
        get: operations["getDiagnosticReport"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/notifications": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the inbox, newest first */
        get: operations["listNotifications"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/notifications/unread-count": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Count the unread notifications */
        get: operations["countUnreadNotifications"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/notifications/read": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Mark a range of notifications as read */
        post: operations["markNotificationsRead"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/notification-settings": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the muted kinds of notification */
        get: operations["getNotificationSettings"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/notification-settings/{kind}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Mute or unmute a kind of notification */
        put: operations["setNotificationKindMuted"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/device-token": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Register this device for alerts, and get those that it missed */
        put: operations["registerDevice"];
        post?: never;
        /** Stop alerts to this device */
        delete: operations["unregisterDevice"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/photos": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Upload one JPEG, PNG or WebP file of at most 5 MB as multipart/form-data */
        post: operations["uploadPhoto"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/photos/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Download a photo; a private one needs the session of a member concerned or of staff */
        get: operations["getPhoto"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/staff/holidays": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the holidays for staff */
        get: operations["listStaffHolidays"];
        put?: never;
        /** Create a holiday */
        post: operations["createHoliday"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/staff/holidays/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get a holiday for editing */
        get: operations["getStaffHoliday"];
        /** Update a holiday that is still at the given version */
        put: operations["updateHoliday"];
        post?: never;
        /** Delete a holiday that nothing uses */
        delete: operations["deleteHoliday"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/staff/holiday-coverage": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Tell how far ahead the holidays are known */
        get: operations["getHolidayCoverage"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/categories": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the categories in display order */
        get: operations["listCategories"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/sellers/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get a seller's business details */
        get: operations["getSeller"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/pictures/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Download a public picture as WebP */
        get: operations["getPicture"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/staff/pictures": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Upload one public JPEG, PNG or WebP picture of at most 5 MB as multipart/form-data */
        post: operations["uploadPicture"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/staff/products/{id}/stock-adjustments": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List a product's stock adjustments, newest first */
        get: operations["listStockAdjustments"];
        put?: never;
        /** Add to or subtract from a SKU's stock */
        post: operations["adjustStock"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/staff/products": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the products for staff */
        get: operations["listStaffProducts"];
        put?: never;
        /** Create a product */
        post: operations["createProduct"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/staff/products/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get a product for editing */
        get: operations["getStaffProduct"];
        /** Update a product that is still at the given version */
        put: operations["updateProduct"];
        post?: never;
        /** Delete a product that nothing uses */
        delete: operations["deleteProduct"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/staff/categories": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the categories for staff */
        get: operations["listStaffCategories"];
        put?: never;
        /** Create a category */
        post: operations["createCategory"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/staff/categories/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get a category for editing */
        get: operations["getStaffCategory"];
        /** Update a category that is still at the given version */
        put: operations["updateCategory"];
        post?: never;
        /** Delete a category that nothing uses */
        delete: operations["deleteCategory"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/staff/sellers": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the sellers for staff */
        get: operations["listStaffSellers"];
        put?: never;
        /** Create a seller */
        post: operations["createSeller"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/staff/sellers/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get a seller for editing */
        get: operations["getStaffSeller"];
        /** Update a seller that is still at the given version */
        put: operations["updateSeller"];
        post?: never;
        /** Delete a seller that nothing uses */
        delete: operations["deleteSeller"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/coupons/{id}/claim": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Claim one of a product's coupons */
        post: operations["claimCoupon"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/coupon-wallet": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the member's available, used or expired coupons */
        get: operations["listWallet"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/coupon-wallet/counts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Count the member's coupons by status */
        get: operations["countWallet"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/staff/coupons": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the coupons for staff */
        get: operations["listStaffCoupons"];
        put?: never;
        /** Create a coupon */
        post: operations["createCoupon"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/staff/coupons/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get a coupon for editing */
        get: operations["getStaffCoupon"];
        /** Update a coupon that is still at the given version */
        put: operations["updateCoupon"];
        post?: never;
        /** Delete a coupon that nothing uses */
        delete: operations["deleteCoupon"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/staff/card-benefits": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the card benefits for staff */
        get: operations["listStaffCardBenefits"];
        put?: never;
        /** Create a card benefit */
        post: operations["createCardBenefit"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/staff/card-benefits/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get a card benefit for editing */
        get: operations["getStaffCardBenefit"];
        /** Update a card benefit that is still at the given version */
        put: operations["updateCardBenefit"];
        post?: never;
        /** Delete a card benefit that nothing uses */
        delete: operations["deleteCardBenefit"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/phone-verifications": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Text a code to a mobile number */
        post: operations["sendVerificationCode"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/phone-verifications/confirm": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Confirm a code, which makes its verificationId a proof of the number */
        post: operations["confirmVerificationCode"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/accounts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Sign up with a verified number */
        post: operations["signUp"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/session": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Who is signed in */
        get: operations["getSession"];
        put?: never;
        /** Sign in */
        post: operations["signIn"];
        /** Sign out */
        delete: operations["signOut"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/sessions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** The devices that are signed in */
        get: operations["listSessions"];
        put?: never;
        post?: never;
        /** Sign every other device out */
        delete: operations["revokeOtherSessions"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/sessions/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Sign one device out */
        delete: operations["revokeSession"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/email-lookups": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Find the masked email of the account that has a verified number */
        post: operations["findEmail"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/email-lookups/password-reset": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Mail a reset link to the account that has a verified number */
        post: operations["requestPasswordResetByPhone"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/password-resets": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Mail a reset link, if the email has an account */
        post: operations["requestPasswordReset"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/password-resets/confirm": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Set a new password with a reset link's token, and sign in */
        post: operations["resetPassword"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/account": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** The member's own details and consents */
        get: operations["getAccount"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/account/name": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Change the name */
        put: operations["changeName"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/account/phone": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Change to a verified mobile number */
        put: operations["changePhone"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/account/password": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Change the password and sign the other devices out */
        put: operations["changePassword"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/account/marketing-consents": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Grant or withdraw the marketing consents */
        put: operations["setMarketingConsents"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/account/biometric-login": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Record the member's latest choice about biometric login */
        put: operations["setBiometricEnabled"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/staff/members": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Find members by the start of a name, email or mobile number, or by a number's last four digits */
        get: operations["searchMembers"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/staff/members/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** A member's details and consent history */
        get: operations["getMember"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/staff/members/{id}/role": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Grant or remove a staff role */
        put: operations["changeRole"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/staff/members/{id}/release-phone": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Remove a reassigned mobile number from an account. The staff log keeps the reason */
        post: operations["releasePhone"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/addresses": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** My addresses, the last used first */
        get: operations["listAddresses"];
        put?: never;
        /** Add an address */
        post: operations["addAddress"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/addresses/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Edit an address; orders keep their own copy */
        put: operations["updateAddress"];
        post?: never;
        /** Delete an address */
        delete: operations["deleteAddress"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/products/{id}/offer": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get a product's prices, options and coupons for the viewer */
        get: operations["getProductOffer"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/coupons/{id}/products": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the products that a coupon in the wallet applies to */
        get: operations["listCouponProducts"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/cart": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get the cart by delivery group */
        get: operations["getCart"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/cart/lines": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Add units to the cart */
        post: operations["addToCart"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/cart/lines/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /** Change a line's quantity */
        patch: operations["setCartLineQty"];
        trace?: never;
    };
    "/api/cart/select": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Select or deselect lines for checkout */
        post: operations["setCartSelection"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/cart/remove": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Remove lines from the cart */
        post: operations["removeCartLines"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/cart/merge": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Merge the device's guest cart after sign-in; safe to repeat */
        post: operations["mergeGuestCart"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/guest-cart/quote": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Price a guest's cart, optionally with a line added; nothing is stored */
        post: operations["quoteGuestCart"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/orders": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** My orders, newest first */
        get: operations["listOrders"];
        put?: never;
        /** Write a pending order, hold its stock and coupons, and open a payment session */
        post: operations["placeOrder"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/orders/{id}/bank-transfer": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** The account, deadline, cash receipt and refund account of my order */
        get: operations["getMemberTransfer"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/orders/{id}/refund-account": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Name the account that refunds of my order go to */
        put: operations["setRefundAccount"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/orders/{id}/cash-receipt": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Request a cash receipt for my order */
        put: operations["requestCashReceipt"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/staff/account-pool": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** How many virtual account numbers are available */
        get: operations["getAccountPool"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/staff/bank-transfers": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Transfers that await a deposit, or any by account number, order number or buyer */
        get: operations["listTransfers"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/staff/bank-transfers/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** One transfer */
        get: operations["getTransfer"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/staff/bank-transfers/{id}/refund-account": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Enter the refund account for a caller. The staff log keeps the reason */
        put: operations["setRefundAccountForMember"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/staff/bank-transfers/{id}/deposits": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Record a deposit to the account of a transfer; safe to repeat */
        post: operations["confirmDeposit"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/staff/unmatched-deposits": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Deposits that paid no order */
        get: operations["listUnmatchedDeposits"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/staff/unmatched-deposits/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** One unmatched deposit, with the account to return it to */
        get: operations["getUnmatchedDeposit"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/staff/unmatched-deposits/{id}/resolution": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Record that a deposit was returned, or needs no return */
        put: operations["resolveDeposit"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/staff/refunds": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Refunds of bank transfers that have yet to be sent, oldest first */
        get: operations["listUnsentRefunds"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/staff/refunds/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** One refund, with the account to send it to */
        get: operations["getRefund"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/staff/refunds/{id}/sent": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Record that a refund was transferred; safe to repeat */
        post: operations["confirmRefundSent"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/staff/cash-receipts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Cash receipt requests of paid orders */
        get: operations["listCashReceipts"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/staff/cash-receipts/issued": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Record that cash receipts were issued; safe to repeat */
        post: operations["markCashReceiptsIssued"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/gifts/sent": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** The gifts that I sent, newest first */
        get: operations["listSentGifts"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/gifts/received": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** The gifts sent to my mobile number, newest first */
        get: operations["listReceivedGifts"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/orders/{id}/gift": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** The gift of my order */
        get: operations["getSentGift"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/gift-links/{code}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** The gift that a link names */
        get: operations["getGiftByCode"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/gift-links/{code}/address": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Enter the address of a gift, once */
        post: operations["acceptGift"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/gift-links/{code}/decline": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Decline a gift, which refunds its sender */
        post: operations["declineGift"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/membership": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** The member's level and the distance to the next */
        get: operations["getMembership"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/membership/levels": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Each level with its minimum and its monthly coupons */
        get: operations["listLevelBenefits"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/saved-products": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the ids in the wishlist and in the restock alerts */
        get: operations["listSavedProductIds"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/saved-products/{list}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the wishlist or the restock alerts, newest first */
        get: operations["listSavedProducts"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/saved-products/{list}/{productId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Add a product to the wishlist or the restock alerts */
        put: operations["saveProduct"];
        post?: never;
        /** Remove a product from the wishlist or the restock alerts */
        delete: operations["removeSavedProduct"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/recently-viewed": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Price the products that a device remembers viewing */
        get: operations["listRecentlyViewed"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/broadcasts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the broadcasts that overlap a period of up to 24 hours */
        get: operations["getSchedule"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/broadcasts/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get a broadcast with its products */
        get: operations["getBroadcast"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/broadcast-alarms": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the broadcasts that the member has an alarm for */
        get: operations["listBroadcastAlarms"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/broadcasts/{id}/alarm": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Set an alarm for an upcoming broadcast */
        put: operations["setBroadcastAlarm"];
        post?: never;
        /** Remove the alarm for a broadcast */
        delete: operations["removeBroadcastAlarm"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/staff/broadcasts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List one day of a channel's schedule */
        get: operations["listStaffBroadcasts"];
        put?: never;
        /** Schedule a broadcast */
        post: operations["createBroadcast"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/staff/broadcasts/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get a broadcast to edit */
        get: operations["getStaffBroadcast"];
        /** Edit or move a broadcast */
        put: operations["updateBroadcast"];
        post?: never;
        /** Cancel a broadcast */
        delete: operations["deleteBroadcast"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/staff/broadcasts/{id}/extend": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Extend a broadcast and delay the later ones */
        post: operations["extendBroadcast"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/staff/broadcasts/copy-day": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Copy a day of a channel's schedule to another day */
        post: operations["copyBroadcastDay"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/staff/channels": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the TV channels */
        get: operations["listChannels"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/staff/channels/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get a TV channel */
        get: operations["getChannel"];
        /** Set or clear a TV channel's HLS address */
        put: operations["updateChannel"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/products": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List or search products */
        get: operations["listProducts"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/search/suggestions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Suggest queries and products for unfinished text */
        get: operations["getSearchSuggestions"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/live-streams": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List live streams, scheduled ones or replays */
        get: operations["listLiveStreams"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/live-streams/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get a stream and its products */
        get: operations["getLiveStream"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/live-streams/{id}/recording/{fileName}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get the HLS playlist or a segment of a stream's recording */
        get: operations["getLiveRecordingFile"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/live-alarms": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the member's alarms for scheduled streams */
        get: operations["listLiveAlarms"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/live-streams/{id}/alarm": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Ask to be told when a stream goes live */
        put: operations["setLiveAlarm"];
        post?: never;
        /** Remove a stream's alarm */
        delete: operations["removeLiveAlarm"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/live-streams/{id}/messages": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List a stream's latest chat messages */
        get: operations["listLiveMessages"];
        put?: never;
        /** Send a chat message */
        post: operations["postLiveMessage"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/live-streams/{id}/drops/{couponId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Tell whether the member can claim the current coupon drop */
        get: operations["getLiveDrop"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/live-streams/{id}/drops/{couponId}/claim": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Claim a coupon from the current drop */
        post: operations["claimLiveDrop"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/live-ingest/authorize": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Check a publisher's stream key for MediaMTX */
        post: operations["authorizePublisher"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/staff/live-streams": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List streams to edit */
        get: operations["listStaffLiveStreams"];
        put?: never;
        /** Schedule a stream */
        post: operations["createLiveStream"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/staff/live-streams/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get a stream with its ingest address and key */
        get: operations["getStaffLiveStream"];
        /** Edit a stream */
        put: operations["updateLiveStream"];
        post?: never;
        /** Delete a stream with its chat and recording */
        delete: operations["deleteLiveStream"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/staff/live-streams/{id}/start": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Start a stream that has its own HLS address */
        post: operations["startLiveStream"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/staff/live-streams/{id}/end": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** End a stream now */
        post: operations["endLiveStream"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/staff/live-streams/{id}/rotate-key": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Replace the stream key */
        post: operations["rotateLiveStreamKey"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/staff/live-streams/{id}/controls": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /** Set the pinned product, the notice or slow mode */
        patch: operations["updateLiveControls"];
        trace?: never;
    };
    "/api/staff/live-streams/{id}/drops": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Drop a first-come coupon */
        post: operations["dropLiveCoupon"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/staff/live-streams/{id}/report": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get viewers, orders and sales by the minute, with drops and muted members */
        get: operations["getLiveReport"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/staff/live-streams/{id}/messages/{messageId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Delete a chat message */
        delete: operations["deleteLiveMessage"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/staff/live-streams/{id}/messages/{messageId}/mute": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Delete a chat message and mute its author */
        post: operations["muteLiveAuthor"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/staff/live-streams/{id}/mutes/{userId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Let a muted member chat again */
        delete: operations["unmuteLiveMember"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/staff/live-word-list": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get the chat's word list */
        get: operations["getLiveWordList"];
        /** Edit the chat's word list */
        put: operations["updateLiveWordList"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/products/{id}/review-summary": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get a product's ratings with its latest review photos and reviews */
        get: operations["getReviewSummary"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/products/{id}/reviews": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List a product's visible reviews */
        get: operations["listProductReviews"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/review-lines": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the member's delivered order lines that await a review */
        get: operations["listUnreviewedLines"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/orders/{id}/review-lines": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List an order's lines with the review of each */
        get: operations["listOrderReviewLines"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/review-lines/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get an order line with its review */
        get: operations["getReviewLine"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/review-lines/{id}/review": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Review a delivered order line, once */
        post: operations["createReview"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/reviews": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the member's reviews, hidden ones included */
        get: operations["listOwnReviews"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/reviews/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Edit the member's review */
        put: operations["updateReview"];
        post?: never;
        /** Delete the member's review */
        delete: operations["deleteReview"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/products/{id}/inquiries": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List a product's questions */
        get: operations["listProductInquiries"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/inquiries": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the caller's inquiries */
        get: operations["listMyInquiries"];
        put?: never;
        /** Ask about a product, an order or anything else */
        post: operations["createInquiry"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/inquiries/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get a public inquiry, or the caller's own */
        get: operations["getInquiry"];
        put?: never;
        post?: never;
        /** Delete an inquiry that has no answer */
        delete: operations["deleteInquiry"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/inquiries/{id}/posts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Add a follow-up, which reopens the inquiry */
        post: operations["addInquiryFollowUp"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/staff/inquiries": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List open or answered inquiries */
        get: operations["listInquiryQueue"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/staff/inquiries/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get an inquiry with its member's recent orders */
        get: operations["getStaffInquiry"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/staff/inquiries/{id}/answers": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Answer an inquiry and notify its member */
        post: operations["answerInquiry"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/staff/inquiries/{id}/make-private": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Hide a public question from other shoppers */
        post: operations["makeInquiryPrivate"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/chat": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get the opening hours and the caller's latest thread */
        get: operations["getChatStatus"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/chat/messages": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Send a message, opening a thread where the caller has no open one */
        post: operations["sendChatMessage"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/chat/threads": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the caller's threads */
        get: operations["listChatThreads"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/chat/threads/{id}/messages": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get a thread and its messages after a sequence number */
        get: operations["listChatMessages"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/chat/threads/{id}/close": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** End a consultation */
        post: operations["closeMyChatThread"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/staff/chat/threads": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List waiting, active or closed threads */
        get: operations["listChatQueue"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/staff/chat/threads/{id}/member": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get a thread's member with their recent orders */
        get: operations["getChatMember"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/staff/chat/threads/{id}/messages": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get a thread and its messages after a sequence number */
        get: operations["listStaffChatMessages"];
        put?: never;
        /** Reply in a thread that the caller has taken */
        post: operations["sendStaffChatMessage"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/staff/chat/threads/{id}/take": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Take a waiting thread */
        post: operations["takeChatThread"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/staff/chat/threads/{id}/hand-over": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Assign a thread to another consultant */
        post: operations["handOverChatThread"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/staff/chat/threads/{id}/close": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Close a thread */
        post: operations["closeChatThread"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/staff/chat/consultants": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the staff who can take a thread */
        get: operations["listConsultants"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/staff/chat/hours": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get the opening hours to edit */
        get: operations["getChatHours"];
        /** Edit the opening hours and the after-hours message */
        put: operations["updateChatHours"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/staff/chat/saved-replies": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List saved replies */
        get: operations["listSavedReplies"];
        put?: never;
        /** Create a saved reply */
        post: operations["createSavedReply"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/staff/chat/saved-replies/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get a saved reply */
        get: operations["getSavedReply"];
        /** Edit a saved reply */
        put: operations["updateSavedReply"];
        post?: never;
        /** Delete a saved reply */
        delete: operations["deleteSavedReply"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/posts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the community feed, newest first */
        get: operations["listPosts"];
        put?: never;
        /** Write a post */
        post: operations["createPost"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/posts/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get a post */
        get: operations["getPost"];
        put?: never;
        post?: never;
        /** Delete the member's post with its comments */
        delete: operations["deletePost"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/posts/{id}/like": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Like a post */
        put: operations["likePost"];
        post?: never;
        /** Remove the member's like */
        delete: operations["unlikePost"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/posts/{id}/comments": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List a post's comments, newest first */
        get: operations["listComments"];
        put?: never;
        /** Comment on a post */
        post: operations["createComment"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/comments/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Delete the member's comment */
        delete: operations["deleteComment"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/blocked-members": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the members whom the caller blocked */
        get: operations["listBlockedMembers"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/blocked-members/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Hide a member's posts and comments from the caller */
        put: operations["blockMember"];
        post?: never;
        /** Unblock a member */
        delete: operations["unblockMember"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/events": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List current or past events */
        get: operations["listEvents"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/events/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get an event with the caller's eligibility and the results */
        get: operations["getEvent"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/events/{id}/entries": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Apply to an event */
        post: operations["applyToEvent"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/event-entries": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the events that the caller applied to */
        get: operations["listEnteredEvents"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/staff/events": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the events for staff */
        get: operations["listStaffEvents"];
        put?: never;
        /** Create a event */
        post: operations["createEvent"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/staff/events/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get a event for editing */
        get: operations["getStaffEvent"];
        /** Update a event that is still at the given version */
        put: operations["updateEvent"];
        post?: never;
        /** Delete a event that nothing uses */
        delete: operations["deleteEvent"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/staff/events/{id}/entries": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List an event's applicants */
        get: operations["listEventEntries"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/staff/event-entries/{id}/pick": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Pick an applicant, or undo that, before the announcement */
        put: operations["pickEventEntry"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/staff/events/{id}/results": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Announce the picked applicants, or a random draw, as the winners */
        post: operations["announceEventResults"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/reports": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Report a review, post or comment */
        post: operations["reportContent"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/staff/moderation": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List reviews, posts and comments, by default the reported ones */
        get: operations["listModerationItems"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/staff/moderation/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get a review, post or comment with its open reports */
        get: operations["getModerationItem"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/staff/moderation/{id}/hide": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Hide content, with a reason for its author */
        post: operations["hideContent"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/staff/moderation/{id}/restore": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Restore hidden content, with a reason for its author */
        post: operations["restoreContent"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/staff/moderation/{id}/dismiss": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Close the reports and leave the content as it is */
        post: operations["dismissReports"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/checkout/quote": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Price some lines, with the best or the given coupons */
        post: operations["quoteCheckout"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/payment-attempts/{id}/confirm": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Confirm or cancel a payment; repeat it while the status is unknown */
        post: operations["confirmPayment"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/orders/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** One of my orders, with its cancellations, returns and exchanges */
        get: operations["getOrder"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/orders/{id}/refund-preview": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** The refund that cancelling or returning some units would give */
        post: operations["previewRefund"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/orders/{id}/exchange-options": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** What each line can be exchanged for */
        get: operations["getExchangeOptions"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/orders/{id}/claims": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Cancel, return or exchange some units */
        post: operations["requestClaim"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/order-claims/{id}/withdraw": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Withdraw a return or an exchange before its goods are back */
        post: operations["withdrawClaim"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/orders/{id}/address": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Change the address, until preparing starts */
        put: operations["changeOrderAddress"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/orders/{id}/cancel-unpaid": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Cancel an order that awaits its deposit */
        post: operations["cancelUnpaidOrder"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/staff/orders": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Find orders by number, or by the buyer's or recipient's name or phone number */
        get: operations["searchOrders"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/staff/orders/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** An order, by its own id or that of one of its shipments or claims */
        get: operations["getStaffOrder"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/staff/orders/{id}/refund-preview": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** The refund that cancelling or returning some units would give */
        post: operations["previewRefundForMember"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/staff/orders/{id}/exchange-options": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** What each line can be exchanged for */
        get: operations["getExchangeOptionsForMember"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/staff/orders/{id}/claims": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Cancel, return or exchange some units for a caller */
        post: operations["requestClaimForMember"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/staff/orders/{id}/address": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Change the address for a caller. The staff log keeps the reason */
        put: operations["changeOrderAddressForMember"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/staff/orders/{id}/cancel-unpaid": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Cancel an order that awaits its deposit. The staff log keeps the reason */
        post: operations["cancelUnpaidOrderForMember"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/staff/shipments": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** The shipments at one step, the soonest due first */
        get: operations["listShipments"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/staff/shipments/prepare": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Move shipments from paid to preparing, all or none */
        post: operations["prepareShipments"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/staff/shipments/ship": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Move shipments from preparing to shipped, all or none, or correct their tracking */
        post: operations["shipShipments"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/staff/shipments/deliver": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Move shipments from shipped to delivered, all or none */
        post: operations["deliverShipments"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/staff/order-claims": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Cancellations, returns and exchanges, oldest first */
        get: operations["listClaims"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/staff/order-claims/{id}/receive": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Record that the goods of a return or an exchange are back */
        post: operations["receiveClaim"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/staff/order-claims/{id}/complete": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Refund a stopped cancellation or a received return, or ship a replacement */
        post: operations["completeClaim"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/staff/order-claims/{id}/reject": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Reject a return or an exchange. The member sees the reason */
        post: operations["rejectClaim"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/staff/order-claims/{id}/withdraw": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Withdraw a return or an exchange for a caller. The staff log keeps the reason */
        post: operations["withdrawClaimForMember"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/staff/import-templates/{kind}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** An empty .xlsx or CSV file with the headers of an import */
        get: operations["downloadImportTemplate"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/staff/imports": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** The imports of the last 30 days, newest first */
        get: operations["listImports"];
        put?: never;
        /** Upload one .xlsx or CSV file and see what it would change */
        post: operations["previewImport"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/staff/imports/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** An import's preview, progress and result */
        get: operations["getImport"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/staff/imports/{id}/apply": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Start applying all the rows of an import, or none */
        post: operations["applyImport"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/staff/shipment-exports/sellers": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** The sellers that have shipments to export, the soonest due first */
        get: operations["listSellersToExport"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/staff/shipment-exports": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Exports, newest first */
        get: operations["listShipmentExports"];
        put?: never;
        /** Collect the shipments that are in no export yet, and move them to preparing */
        post: operations["createShipmentExport"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/staff/shipment-exports/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** One export */
        get: operations["getShipmentExport"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/staff/shipment-exports/{id}/file": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** An export's order lines and addresses as an .xlsx or CSV file */
        get: operations["downloadShipmentExport"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/home": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get every section of Home */
        get: operations["getHome"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/products/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get everything that Product Detail shows */
        get: operations["getProductDetail"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/staff/products/{id}/preview": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Product Detail as a guest sees it, with a draft or hidden product as if it were on sale */
        get: operations["previewProduct"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/staff/banners": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the banners for staff */
        get: operations["listStaffBanners"];
        put?: never;
        /** Create a banner */
        post: operations["createBanner"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/staff/banners/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get a banner for editing */
        get: operations["getStaffBanner"];
        /** Update a banner that is still at the given version */
        put: operations["updateBanner"];
        post?: never;
        /** Delete a banner that nothing uses */
        delete: operations["deleteBanner"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/account/deletion": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Tell whether deleting the account would have to wait */
        get: operations["previewDeletion"];
        put?: never;
        /** End every session and have the account deleted */
        post: operations["requestDeletion"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/staff/dashboard": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get sales and first replies by day, coupon use and low stock */
        get: operations["getDashboard"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/staff/dashboard/broadcasts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the sales of a day's broadcasts by the minute */
        get: operations["listBroadcastSales"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/bank/deposit-notices": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** The bank reports a deposit; safe to repeat */
        post: operations["receiveDepositNotice"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
}
export type webhooks = Record<string, never>;
export interface components {
    schemas: {
        SessionUserInput: {
            /** Format: uuid */
            id: string;
            name: string;
            /** @enum {string} */
            role: "member" | "consultant" | "merchandiser";
            /** @enum {string} */
            level: "welcome" | "silver" | "gold" | "vip";
        };
        DeviceSessionInput: {
            /** Format: uuid */
            id: string;
            deviceName: string;
            /** Format: date-time */
            createdAt: string;
            isCurrent: boolean;
        };
        AccountInput: {
            name: string;
            email: string | null;
            phone: string | null;
            biometricEnabled: boolean;
            /** Format: date-time */
            createdAt: string;
            consents: {
                /** @enum {string} */
                kind: "age14" | "terms" | "privacy" | "marketing" | "nightMarketing";
                /** Format: date-time */
                grantedAt: string;
            }[];
        };
        MemberSummaryInput: {
            /** Format: uuid */
            id: string;
            name: string;
            email: string | null;
            phone: string | null;
            /** @enum {string} */
            role: "member" | "consultant" | "merchandiser";
            /** @enum {string} */
            level: "welcome" | "silver" | "gold" | "vip";
            /** Format: date-time */
            createdAt: string;
            deletionRequestedAt: string | null;
        };
        MemberDetailInput: {
            /** Format: uuid */
            id: string;
            name: string;
            email: string | null;
            phone: string | null;
            /** @enum {string} */
            role: "member" | "consultant" | "merchandiser";
            /** @enum {string} */
            level: "welcome" | "silver" | "gold" | "vip";
            /** Format: date-time */
            createdAt: string;
            deletionRequestedAt: string | null;
            consents: {
                id: number;
                /** @enum {string} */
                kind: "age14" | "terms" | "privacy" | "marketing" | "nightMarketing";
                /** Format: date-time */
                grantedAt: string;
                withdrawnAt: string | null;
            }[];
        };
        SavedAddressInput: {
            recipientName: string;
            recipientPhone: string;
            address: string;
            /** @default  */
            addressDetail?: string;
            /** @default  */
            postcode?: string;
            /** @default  */
            deliveryNote?: string;
            /** Format: uuid */
            id: string;
        };
        OrderSummaryInput: {
            /** Format: uuid */
            id: string;
            number: string;
            /** @enum {string} */
            status: "pending" | "paid" | "preparing" | "shipped" | "delivered" | "cancelled" | "returned";
            /** @enum {string} */
            paymentStatus: "unknown" | "awaitingDeposit" | "paid" | "declined" | "cancelled" | "expired" | "reversed";
            total: number;
            isPreorder: boolean;
            giftId: string | null;
            /** Format: date-time */
            createdAt: string;
            firstLine: {
                /** Format: uuid */
                productId: string;
                title: string;
                optionLabel: string | null;
                image: string | null;
                unitPrice: number;
                qty: number;
            };
            lineCount: number;
            openClaim: {
                /** @enum {string} */
                kind: "cancellation" | "return" | "exchange";
                /** @enum {string} */
                status: "stopping" | "requested" | "received" | "completed" | "withdrawn" | "rejected";
            } | null;
        };
        RefundInput: {
            /** @description What the units cost after their share of the discounts */
            goodsWon: number;
            adjustments: {
                /** @enum {string} */
                kind: "lineCoupon" | "cartCoupon" | "cardBenefit" | "freeShipping" | "shippingFee" | "returnShipping";
                /**
                 * Format: uuid
                 * @description The coupon, card benefit or shipment
                 */
                sourceId: string;
                /** @description Negative where it is deducted from the refund */
                amountWon: number;
            }[];
            /** @description Negative where the units cannot go without the rest of the order */
            refundWon: number;
            /** @description Whether the refund can still rise, when an earlier return of the order closes */
            isProvisional: boolean;
        };
        OrderClaimInput: {
            /** @description What the units cost after their share of the discounts */
            goodsWon: number;
            adjustments: {
                /** @enum {string} */
                kind: "lineCoupon" | "cartCoupon" | "cardBenefit" | "freeShipping" | "shippingFee" | "returnShipping";
                /**
                 * Format: uuid
                 * @description The coupon, card benefit or shipment
                 */
                sourceId: string;
                /** @description Negative where it is deducted from the refund */
                amountWon: number;
            }[];
            /** @description Negative where the units cannot go without the rest of the order */
            refundWon: number;
            /** @description Whether the refund can still rise, when an earlier return of the order closes */
            isProvisional: boolean;
            /** Format: uuid */
            id: string;
            /** @enum {string} */
            kind: "cancellation" | "return" | "exchange";
            /** @enum {string} */
            cause: "changeOfMind" | "faulty" | "notAsDescribed" | "unavailable";
            /** @enum {string} */
            status: "stopping" | "requested" | "received" | "completed" | "withdrawn" | "rejected";
            reason: string;
            rejectionReason: string | null;
            lines: {
                /** Format: uuid */
                productId: string;
                title: string;
                optionLabel: string | null;
                image: string | null;
                unitPrice: number;
                qty: number;
                /** Format: uuid */
                lineId: string;
                /** Format: uuid */
                skuId: string;
                replacementSkuId: string | null;
                replacementLabel: string | null;
            }[];
            carrier: ("cj" | "hanjin" | "lotte" | "koreaPost" | "logen" | "kyungdong") | null;
            trackingNumber: string | null;
            dueOn: (string & (unknown & unknown)) | null;
            /** Format: date-time */
            createdAt: string;
            refundSentAt: string | null;
        };
        OrderDetailInput: {
            /** Format: uuid */
            id: string;
            number: string;
            /** @enum {string} */
            status: "pending" | "paid" | "preparing" | "shipped" | "delivered" | "cancelled" | "returned";
            /** @enum {string} */
            paymentStatus: "unknown" | "awaitingDeposit" | "paid" | "declined" | "cancelled" | "expired" | "reversed";
            total: number;
            isPreorder: boolean;
            giftId: string | null;
            /** Format: date-time */
            createdAt: string;
            subtotal: number;
            couponDiscount: number;
            cardDiscount: number;
            shippingFee: number;
            paymentMethod: ("applePay" | "card" | "bankTransfer") | null;
            /** Format: uuid */
            attemptId: string;
            broadcastId: string | null;
            liveStreamId: string | null;
            address: {
                recipientName: string;
                recipientPhone: string;
                address: string;
                /** @default  */
                addressDetail?: string;
                /** @default  */
                postcode?: string;
                /** @default  */
                deliveryNote?: string;
            } | null;
            isFromCart: boolean;
            paidAt: string | null;
            deleteAt: string | null;
            shipments: {
                /** Format: uuid */
                id: string;
                /** @enum {string} */
                status: "pending" | "paid" | "preparing" | "shipped" | "delivered" | "cancelled" | "returned";
                /** Format: uuid */
                sellerId: string;
                sellerName: string;
                /** @enum {string} */
                shippingType: "fast" | "standard";
                shippingFee: number;
                /** Format: date */
                deliveryDate: string & (unknown & unknown);
                isAwaitingAddress: boolean;
                carrier: ("cj" | "hanjin" | "lotte" | "koreaPost" | "logen" | "kyungdong") | null;
                trackingNumber: string | null;
                preparingAt: string | null;
                shippedAt: string | null;
                deliveredAt: string | null;
                lines: {
                    /** Format: uuid */
                    productId: string;
                    title: string;
                    optionLabel: string | null;
                    image: string | null;
                    unitPrice: number;
                    qty: number;
                    /** Format: uuid */
                    id: string;
                    optionId: string | null;
                    broadcastId: string | null;
                    liveStreamId: string | null;
                }[];
            }[];
            /** @description Newest first */
            claims: components["schemas"]["OrderClaimInput"][];
        };
        CouponInput: {
            id: string;
            name: string;
            /** @enum {string} */
            source: "welcome" | "monthly" | "product" | "event";
            /** @enum {string} */
            appliesTo: "line" | "cart";
            /** @enum {string} */
            kind: "amount" | "percent";
            value: number;
            maxDiscount: number | null;
            minOrder: number;
            /** @description Null for all products */
            scopeProductCount: number | null;
            levelRequired: ("welcome" | "silver" | "gold" | "vip") | null;
            /** Format: date-time */
            validFrom: string;
            /** @description Exclusive */
            validTo: string | null;
            /** @description How many days a copy lasts from its issue */
            validDays: number | null;
            /** @description Set for a first-come coupon */
            totalLimit: number | null;
        };
        ClaimableCouponInput: {
            id: string;
            name: string;
            /** @enum {string} */
            source: "welcome" | "monthly" | "product" | "event";
            /** @enum {string} */
            appliesTo: "line" | "cart";
            /** @enum {string} */
            kind: "amount" | "percent";
            value: number;
            maxDiscount: number | null;
            minOrder: number;
            /** @description Null for all products */
            scopeProductCount: number | null;
            levelRequired: ("welcome" | "silver" | "gold" | "vip") | null;
            /** Format: date-time */
            validFrom: string;
            /** @description Exclusive */
            validTo: string | null;
            /** @description How many days a copy lasts from its issue */
            validDays: number | null;
            /** @description Set for a first-come coupon */
            totalLimit: number | null;
            /** @enum {string} */
            claimState: "claimable" | "held" | "limitReached" | "outsideValidity" | "levelTooLow" | "exhausted";
        };
        UserCouponInput: {
            id: number;
            coupon: components["schemas"]["CouponInput"];
            /** @enum {string} */
            status: "available" | "used" | "expired";
            /** Format: date-time */
            claimedAt: string;
            /**
             * Format: date-time
             * @description When this copy expires; exclusive
             */
            validTo: string;
            usedOrderId: string | null;
        };
        ProductCardInput: {
            id: string;
            title: string;
            image: string | null;
            listPrice: number;
            salePrice: number;
            discountPercent: number;
            /** @description For one unit of the cheapest option in stock: salePrice + extraPrice - couponDiscount - cardDiscount */
            maxBenefit: {
                price: number;
                extraPrice: number;
                couponId: string | null;
                couponDiscount: number;
                paymentMethod: ("applePay" | "card" | "bankTransfer") | null;
                cardDiscount: number;
            };
            /** @enum {string} */
            shippingType: "fast" | "standard";
            /** @description The KST day on which an order placed now arrives */
            deliveryDate: string;
            /** @description For one unit */
            shippingFee: number;
            isSoldOut: boolean;
            /** @description The units left, when there are few */
            lowStock: number | null;
            hasOptions: boolean;
            rating: number | null;
            reviewCount: number;
        };
        OfferOptionInput: {
            id: string;
            label: string;
            extraPrice: number;
            isSoldOut: boolean;
            /** @description The units left, when there are few */
            lowStock: number | null;
            /** @description The most units that one line may have */
            maxQty: number;
        };
        ProductOfferInput: {
            id: string;
            title: string;
            image: string | null;
            listPrice: number;
            salePrice: number;
            discountPercent: number;
            /** @description For one unit of the cheapest option in stock: salePrice + extraPrice - couponDiscount - cardDiscount */
            maxBenefit: {
                price: number;
                extraPrice: number;
                couponId: string | null;
                couponDiscount: number;
                paymentMethod: ("applePay" | "card" | "bankTransfer") | null;
                cardDiscount: number;
            };
            /** @enum {string} */
            shippingType: "fast" | "standard";
            /** @description The KST day on which an order placed now arrives */
            deliveryDate: string;
            /** @description For one unit */
            shippingFee: number;
            isSoldOut: boolean;
            /** @description The units left, when there are few */
            lowStock: number | null;
            hasOptions: boolean;
            rating: number | null;
            reviewCount: number;
            options: components["schemas"]["OfferOptionInput"][];
            /** @description The most units that one line may have */
            maxQty: number;
            perMemberLimit: number | null;
            isPreorder: boolean;
            coupons: components["schemas"]["ClaimableCouponInput"][];
        };
        StaffOrderInput: {
            /** Format: uuid */
            id: string;
            number: string;
            /** @enum {string} */
            status: "pending" | "paid" | "preparing" | "shipped" | "delivered" | "cancelled" | "returned";
            /** @enum {string} */
            paymentStatus: "unknown" | "awaitingDeposit" | "paid" | "declined" | "cancelled" | "expired" | "reversed";
            total: number;
            isPreorder: boolean;
            giftId: string | null;
            /** Format: date-time */
            createdAt: string;
            subtotal: number;
            couponDiscount: number;
            cardDiscount: number;
            shippingFee: number;
            paymentMethod: ("applePay" | "card" | "bankTransfer") | null;
            /** Format: uuid */
            attemptId: string;
            broadcastId: string | null;
            liveStreamId: string | null;
            address: {
                recipientName: string;
                recipientPhone: string;
                address: string;
                /** @default  */
                addressDetail?: string;
                /** @default  */
                postcode?: string;
                /** @default  */
                deliveryNote?: string;
            } | null;
            isFromCart: boolean;
            paidAt: string | null;
            deleteAt: string | null;
            shipments: {
                /** Format: uuid */
                id: string;
                /** @enum {string} */
                status: "pending" | "paid" | "preparing" | "shipped" | "delivered" | "cancelled" | "returned";
                /** Format: uuid */
                sellerId: string;
                sellerName: string;
                /** @enum {string} */
                shippingType: "fast" | "standard";
                shippingFee: number;
                /** Format: date */
                deliveryDate: string & (unknown & unknown);
                isAwaitingAddress: boolean;
                carrier: ("cj" | "hanjin" | "lotte" | "koreaPost" | "logen" | "kyungdong") | null;
                trackingNumber: string | null;
                preparingAt: string | null;
                shippedAt: string | null;
                deliveredAt: string | null;
                lines: {
                    /** Format: uuid */
                    productId: string;
                    title: string;
                    optionLabel: string | null;
                    image: string | null;
                    unitPrice: number;
                    qty: number;
                    /** Format: uuid */
                    id: string;
                    optionId: string | null;
                    broadcastId: string | null;
                    liveStreamId: string | null;
                }[];
            }[];
            /** @description Newest first */
            claims: components["schemas"]["OrderClaimInput"][];
            buyer: {
                /** Format: uuid */
                id: string;
                name: string;
                phone: string | null;
            };
        };
        BankTransferInput: {
            bankName: string;
            accountNumber: string;
            amountWon: number;
            /** Format: date-time */
            dueAt: string;
            holderName: string;
            /** @description Refunds and unmatched deposits that the mall has yet to send */
            owedWon: number;
            unmatchedDeposits: {
                /** Format: uuid */
                id: string;
                amountWon: number;
                /** @enum {string} */
                outcome: "matched" | "wrongAmount" | "late" | "second" | "unknownAccount";
            }[];
            refundAccount: {
                bankName: string;
                holderName: string;
                lastDigits: string;
            } | null;
            cashReceipt: {
                /** @enum {string} */
                purpose: "incomeDeduction" | "expenseProof";
                lastDigits: string;
                isIssued: boolean;
            } | null;
        };
        AiringInput: {
            id: string;
            title: string;
            /** @enum {string} */
            channel: "tv" | "shopPlus";
            /** Format: date-time */
            startsAt: string;
            /** Format: date-time */
            endsAt: string;
        };
        BroadcastInput: {
            id: string;
            title: string;
            /** @enum {string} */
            channel: "tv" | "shopPlus";
            /** Format: date-time */
            startsAt: string;
            /** Format: date-time */
            endsAt: string;
            products: components["schemas"]["ProductCardInput"][];
        };
        ScheduleInput: {
            /** @description In order of start */
            broadcasts: components["schemas"]["BroadcastInput"][];
            /** @description The HLS address of each channel that has one */
            streamUrls: {
                [key: string]: string;
            };
        };
        StaffBroadcastInput: {
            id: string;
            title: string;
            /** @enum {string} */
            channel: "tv" | "shopPlus";
            /** Format: date-time */
            startsAt: string;
            /** Format: date-time */
            endsAt: string;
            productIds: string[];
            version: number;
        };
        CartLineInput: {
            /** @description The option's id, or the product's where it has no options */
            id: string;
            productId: string;
            optionId: string | null;
            qty: number;
            deliveryGroupKey: string;
            isSelected: boolean;
            broadcastId: string | null;
            liveStreamId: string | null;
            title: string;
            image: string | null;
            optionLabel: string | null;
            listSubtotal: number;
            subtotal: number;
            maxQty: number;
            perMemberLimit: number | null;
            deliveryDate: string;
            isPreorder: boolean;
            /** @description Why the line cannot be ordered. The totals leave it out, selected or not */
            problem: ("unavailable" | "soldOut" | "stockExceeded" | "memberLimitExceeded") | null;
        };
        CartGroupInput: {
            key: string;
            sellerName: string;
            /** @enum {string} */
            shippingType: "fast" | "standard";
            lines: components["schemas"]["CartLineInput"][];
            subtotal: number;
            shippingFee: number;
            amountToFreeShipping: number;
        };
        CartInput: {
            groups: components["schemas"]["CartGroupInput"][];
            lineCount: number;
            listSubtotal: number;
            subtotal: number;
            shippingFee: number;
            /** @description Of the selected lines, before coupons and card benefits */
            total: number;
        };
        CategoryInput: {
            id: string;
            name: string;
            englishName: string;
            image: string | null;
        };
        SellerDetailsInput: {
            name: string;
            representative: string;
            businessNumber: string;
            mailOrderNumber: string;
            address: string;
            phone: string;
            email: string;
        };
        InquirySummaryInput: {
            /** Format: uuid */
            id: string;
            /** @description Null for another member's private inquiry */
            title: string | null;
            /** @enum {string} */
            status: "open" | "answered";
            isPrivate: boolean;
            isMine: boolean;
            /** @description Masked */
            authorName: string;
            /** @enum {string} */
            kind: "product" | "order" | "general";
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            statusChangedAt: string;
        };
        InquiryInput: {
            /** Format: uuid */
            id: string;
            /** @description Null for another member's private inquiry */
            title: string | null;
            /** @enum {string} */
            status: "open" | "answered";
            isPrivate: boolean;
            isMine: boolean;
            /** @description Masked */
            authorName: string;
            /** @enum {string} */
            kind: "product" | "order" | "general";
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            statusChangedAt: string;
            product: {
                /** Format: uuid */
                id: string;
                title: string;
                image: string | null;
            } | null;
            order: {
                /** Format: uuid */
                id: string;
                title: string;
                image: string | null;
                number: string;
                /** @enum {string} */
                status: "pending" | "paid" | "preparing" | "shipped" | "delivered" | "cancelled" | "returned";
                total: number;
            } | null;
            posts: {
                /** Format: uuid */
                id: string;
                isAnswer: boolean;
                body: string;
                photoIds: string[];
                /** Format: date-time */
                createdAt: string;
            }[];
        };
        ChatMessageInput: {
            product: {
                /** Format: uuid */
                id: string;
                title: string;
                image: string | null;
            } | null;
            order: {
                /** Format: uuid */
                id: string;
                title: string;
                image: string | null;
                number: string;
                /** @enum {string} */
                status: "pending" | "paid" | "preparing" | "shipped" | "delivered" | "cancelled" | "returned";
                total: number;
            } | null;
            /** Format: uuid */
            threadId: string;
            sequence: number;
            /** @enum {string} */
            kind: "member" | "consultant" | "afterHours" | "joined" | "closed";
            senderName: string | null;
            /** @description The idempotency-key that it was sent with */
            clientKey: string | null;
            text: string;
            photoIds: string[];
            /** Format: date-time */
            sentAt: string;
        };
        ThreadSummaryInput: {
            /** Format: uuid */
            id: string;
            /** @enum {string} */
            status: "waiting" | "active" | "closed";
            consultantName: string | null;
            /** @description Empty where the last message is only an attachment */
            lastText: string;
            /** Format: date-time */
            lastMessageAt: string;
            unreadCount: number;
        };
        NotificationInput: {
            /** @enum {string} */
            type: "broadcastStart" | "liveStart" | "orderStatus" | "chatReply" | "chatWaiting" | "inquiryAnswer" | "eventResult" | "coupon" | "restock" | "review" | "post";
            id: string;
            sequence: number;
            message: string;
            params: {
                [key: string]: string | number;
            };
            isRead: boolean;
            isMuted: boolean;
            /** Format: date-time */
            createdAt: string;
        };
        ReceivedGiftInput: {
            code: string;
            /** @enum {string} */
            status: "unpaid" | "sent" | "addressed" | "declined" | "expired" | "cancelled";
            /** @enum {string} */
            orderStatus: "pending" | "paid" | "preparing" | "shipped" | "delivered" | "cancelled" | "returned";
            message: string;
            /** Format: date-time */
            createdAt: string;
            /** @description Null until the order is paid */
            expiresAt: string | null;
            /** @description Null unless the status is addressed */
            deliveryDate: (string & (unknown & unknown)) | null;
            lines: {
                title: string;
                optionLabel: string | null;
                image: string | null;
                qty: number;
            }[];
            senderName: string;
        };
        SentGiftInput: {
            code: string;
            /** @enum {string} */
            status: "unpaid" | "sent" | "addressed" | "declined" | "expired" | "cancelled";
            /** @enum {string} */
            orderStatus: "pending" | "paid" | "preparing" | "shipped" | "delivered" | "cancelled" | "returned";
            message: string;
            /** Format: date-time */
            createdAt: string;
            /** @description Null until the order is paid */
            expiresAt: string | null;
            /** @description Null unless the status is addressed */
            deliveryDate: (string & (unknown & unknown)) | null;
            lines: {
                title: string;
                optionLabel: string | null;
                image: string | null;
                qty: number;
            }[];
            /** Format: uuid */
            orderId: string;
            recipientName: string;
            recipientPhone: string;
            url: string;
        };
        CheckoutQuoteInput: {
            subtotal: number;
            couponDiscount: number;
            cardDiscount: number;
            shippingFee: number;
            total: number;
            /** Format: date-time */
            quotedAt: string;
            groups: {
                key: string;
                /** Format: uuid */
                sellerId: string;
                sellerName: string;
                /** @enum {string} */
                shippingType: "fast" | "standard";
                shippingFee: number;
                /** Format: date */
                deliveryDate: string & (unknown & unknown);
                lines: {
                    /** Format: uuid */
                    productId: string;
                    title: string;
                    optionLabel: string | null;
                    image: string | null;
                    unitPrice: number;
                    qty: number;
                    /** Format: uuid */
                    skuId: string;
                    preorderStartsAt: string | null;
                    maxQty: number;
                }[];
            }[];
            shortLines: {
                /** Format: uuid */
                productId: string;
                title: string;
                optionLabel: string | null;
                image: string | null;
                unitPrice: number;
                qty: number;
                /** Format: uuid */
                skuId: string;
                preorderStartsAt: string | null;
                /** @enum {string} */
                shortage: "soldOut" | "memberLimit";
                availableQty: number;
            }[];
            coupons: {
                /** Format: uuid */
                couponId: string;
                skuId: string | null;
                discount: number;
            }[];
            usableCoupons: {
                /** Format: uuid */
                id: string;
                name: string;
                /** @enum {string} */
                appliesTo: "line" | "cart";
                /** @enum {string} */
                kind: "amount" | "percent";
                value: number;
                maxDiscount: number | null;
                minOrder: number;
                productScope: string[] | null;
                /** Format: date-time */
                validFrom: string;
                /** Format: date-time */
                validTo: string;
            }[];
            paymentMethod: ("applePay" | "card" | "bankTransfer") | null;
            methods: {
                /** @enum {string} */
                method: "applePay" | "card" | "bankTransfer";
                cardDiscount: number;
                benefits: {
                    discountPercent: number;
                    maxDiscount: number;
                    minOrder: number;
                }[];
            }[];
            unknownAttemptId: string | null;
        };
        PaymentAttemptInput: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            orderId: string;
            /** @enum {string} */
            status: "unknown" | "awaitingDeposit" | "paid" | "declined" | "cancelled" | "expired" | "reversed";
        };
        PostCommentInput: {
            /** Format: uuid */
            id: string;
            author: {
                /** Format: uuid */
                id: string;
                /** @description Masked */
                name: string;
            };
            text: string;
            /** Format: date-time */
            createdAt: string;
            /** @description Only the author receives hidden content */
            hiddenReason: string | null;
        };
        PostInput: {
            /** Format: uuid */
            id: string;
            author: {
                /** Format: uuid */
                id: string;
                /** @description Masked */
                name: string;
            };
            text: string;
            /** Format: date-time */
            createdAt: string;
            /** @description Only the author receives hidden content */
            hiddenReason: string | null;
            photoIds: string[];
            likeCount: number;
            commentCount: number;
            isLiked: boolean;
        };
        DiagnosticReportInput: {
            funnel: {
                /** @enum {string} */
                step: "viewed" | "checkout" | "ordered" | "paid";
                count: number;
            }[];
            versions: {
                appVersion: string;
                viewCount: number;
                errorCount: number;
                crashCount: number;
            }[];
            errors: {
                appVersion: string;
                fingerprint: string;
                source: string;
                errorName: string;
                position: string;
                isFatal: boolean;
                count: number;
                topDevice: string;
            }[];
        };
        StaffEventInput: {
            /** @enum {string} */
            type: "event" | "experienceGroup";
            title: string;
            description: string;
            levelRequired: ("welcome" | "silver" | "gold" | "vip") | null;
            /** @description The number of winners */
            capacity: number;
            /** Format: date-time */
            opensAt: string;
            /** Format: date-time */
            applyUntil: string;
            /** @description Ignored unless the type is experienceGroup */
            productId: string | null;
            couponId: string | null;
            /** @enum {string} */
            couponTiming: "entry" | "selection";
            /** Format: uuid */
            id: string;
            version: number;
            /** @enum {string} */
            phase: "upcoming" | "open" | "closed" | "announced";
            entryCount: number;
            pickedCount: number;
        };
        EventSummaryInput: {
            /** @enum {string} */
            type: "event" | "experienceGroup";
            title: string;
            levelRequired: ("welcome" | "silver" | "gold" | "vip") | null;
            /** @description The number of winners */
            capacity: number;
            /** Format: date-time */
            applyUntil: string;
            /** Format: uuid */
            id: string;
            /** @enum {string} */
            phase: "upcoming" | "open" | "closed" | "announced";
            image: string | null;
            /** @description The caller's */
            entryStatus: ("applied" | "selected" | "notSelected") | null;
        };
        EventDetailInput: {
            /** @enum {string} */
            type: "event" | "experienceGroup";
            title: string;
            levelRequired: ("welcome" | "silver" | "gold" | "vip") | null;
            /** @description The number of winners */
            capacity: number;
            /** Format: date-time */
            applyUntil: string;
            /** Format: uuid */
            id: string;
            /** @enum {string} */
            phase: "upcoming" | "open" | "closed" | "announced";
            image: string | null;
            /** @description The caller's */
            entryStatus: ("applied" | "selected" | "notSelected") | null;
            description: string;
            /** Format: date-time */
            opensAt: string;
            /** @enum {string} */
            couponTiming: "entry" | "selection";
            /** @description Ignored unless the type is experienceGroup */
            productId: string | null;
            productTitle: string | null;
            options: {
                /** Format: uuid */
                id: string;
                label: string;
            }[];
            couponName: string | null;
            /** @description The order that the caller won */
            orderId: string | null;
            /** @description Why the caller cannot apply. Null for a guest */
            refusal: ("eventAlreadyApplied" | "eventNotOpen" | "eventLevelTooLow") | null;
            /** @description Masked. Empty before the announcement */
            winnerNames: string[];
        };
        LiveSummaryInput: {
            id: string;
            title: string;
            hostName: string;
            /** @enum {string} */
            status: "live" | "scheduled" | "ended";
            /** Format: date-time */
            startsAt: string;
            mainProduct: components["schemas"]["ProductCardInput"] | null;
        };
        LiveStateInput: {
            id: string;
            title: string;
            hostName: string;
            /** @enum {string} */
            status: "live" | "scheduled" | "ended";
            /** Format: date-time */
            startsAt: string;
            /** @description The stream while it is live, and otherwise its replay */
            videoUrl: string | null;
            isReconnecting: boolean;
            isReplayPending: boolean;
            productIds: string[];
            pinnedProductId: string | null;
            notice: string;
            slowModeSeconds: number;
            /** @description The latest drop, while the stream is live */
            coupon: components["schemas"]["CouponInput"] | null;
            chapters: {
                productId: string;
                startSeconds: number;
            }[];
        };
        LiveMomentInput: {
            liveStreamId: string;
            title: string;
            /** @description The product's chapter in the replay; null while the stream is live */
            startSeconds: number | null;
        };
        LiveMessageInput: {
            id: string;
            sequence: number;
            /** @description Masked */
            authorName: string;
            isHost: boolean;
            text: string;
        };
        StaffLiveStreamInput: {
            id: string;
            title: string;
            hostName: string;
            /** @enum {string} */
            status: "live" | "scheduled" | "ended";
            /** Format: date-time */
            startsAt: string;
            productIds: string[];
            streamUrl: string | null;
            replayUrl: string | null;
            ingest: {
                url: string;
                key: string;
            } | null;
            version: number;
        };
        MembershipInput: {
            /** @enum {string} */
            level: "welcome" | "silver" | "gold" | "vip";
            /** @description The months that the next review counts. It takes place at endsAt */
            period: {
                /** Format: date-time */
                startsAt: string;
                /** Format: date-time */
                endsAt: string;
            };
            /** @description Payments less their refunds, so far in the period */
            paidWon: number;
            /**
             * @description The level that paidWon earns at the next review
             * @enum {string}
             */
            expectedLevel: "welcome" | "silver" | "gold" | "vip";
            nextGoal: {
                /** @enum {string} */
                level: "welcome" | "silver" | "gold" | "vip";
                remainingWon: number;
            } | null;
        };
        LevelBenefitsInput: {
            /** @enum {string} */
            level: "welcome" | "silver" | "gold" | "vip";
            minimumWon: number;
            monthlyCoupons: components["schemas"]["CouponInput"][];
        };
        ModerationItemInput: {
            /** Format: uuid */
            id: string;
            /** @enum {string} */
            kind: "review" | "post" | "comment";
            /** Format: uuid */
            authorId: string;
            /** @description Masked */
            authorName: string;
            /** @description A review's product, or the start of a comment's post */
            subject: string | null;
            text: string;
            photoIds: string[];
            hiddenReason: string | null;
            /** Format: date-time */
            createdAt: string;
            openReports: {
                /** @enum {string} */
                reason: "abuse" | "obscenity" | "advertising" | "privacy" | "other";
                count: number;
            }[];
        };
        PolicyInput: {
            /** @enum {string} */
            kind: "terms" | "privacy" | "marketing" | "returns" | "reviews";
            version: number;
            koreanText: string;
            englishText: string;
            /** Format: date-time */
            publishedAt: string;
        };
        MallDetailsInput: {
            companyName: string;
            representative: string;
            registrationNumber: string;
            mailOrderNumber: string;
            address: string;
            privacyOfficer: string;
            email: string;
            phone: string;
            serviceHours: string | null;
        };
        ReviewInput: {
            /** Format: uuid */
            id: string;
            /** @description Masked */
            authorName: string;
            isMine: boolean;
            rating: number;
            text: string;
            photoIds: string[];
            optionLabel: string | null;
            /** Format: date-time */
            createdAt: string;
            isEdited: boolean;
        };
        ReviewLineInput: {
            /**
             * Format: uuid
             * @description The order line
             */
            id: string;
            /** Format: uuid */
            productId: string;
            title: string;
            optionLabel: string | null;
            image: string | null;
            isSponsored: boolean;
            isDelivered: boolean;
            /** @description Stays true after the review is deleted */
            wasReviewed: boolean;
            review: {
                /** Format: uuid */
                id: string;
                rating: number;
                text: string;
                photoIds: string[];
            } | null;
        };
        SpreadsheetImportInput: {
            /** Format: uuid */
            id: string;
            /** @enum {string} */
            kind: "products" | "trackingNumbers" | "deposits";
            fileName: string;
            /** @enum {string} */
            status: "invalid" | "ready" | "applying" | "applied" | "failed";
            rowCount: number;
            processedRowCount: number;
            /** Format: date-time */
            createdAt: string;
            preview: {
                columns: {
                    /** @enum {string} */
                    name: "code" | "title" | "category" | "seller" | "listPrice" | "salePrice" | "shippingType" | "leadDays" | "status" | "perMemberLimit" | "option" | "extraPrice" | "stock" | "description" | "orderNumber" | "shipmentNumber" | "carrier" | "trackingNumber" | "recipientName" | "recipientPhone" | "postcode" | "address" | "deliveryNote" | "qty" | "deliveryDate" | "depositedAt" | "depositTime" | "accountNumber" | "amountWon" | "withdrawalWon" | "depositorName" | "transactionId";
                    header: string;
                    letter: string;
                }[];
                ignoredHeaders: string[];
                /** @description The first rows as they were understood, with values in the order of columns */
                sampleRows: {
                    rowNumber: number;
                    values: (string | number | null)[];
                }[];
            };
            report: {
                outcomeCounts: {
                    [key: string]: number;
                };
                problemCount: number;
                /** @description The first 200, by row */
                problems: {
                    /** @description As Excel numbers it */
                    rowNumber: number;
                    /** @enum {string} */
                    column?: "code" | "title" | "category" | "seller" | "listPrice" | "salePrice" | "shippingType" | "leadDays" | "status" | "perMemberLimit" | "option" | "extraPrice" | "stock" | "description" | "orderNumber" | "shipmentNumber" | "carrier" | "trackingNumber" | "recipientName" | "recipientPhone" | "postcode" | "address" | "deliveryNote" | "qty" | "deliveryDate" | "depositedAt" | "depositTime" | "accountNumber" | "amountWon" | "withdrawalWon" | "depositorName" | "transactionId";
                    /** @enum {string} */
                    code: "required" | "invalidFormat" | "notWholeNumber" | "scientificNotation" | "excelError" | "lostLeadingZeros" | "invalidDate" | "ambiguousDate" | "futureDate" | "unknownChoice" | "tooLong" | "tooLarge" | "tooSmall" | "missingColumn" | "duplicateColumn" | "extraCells" | "duplicateRow" | "conflictingRows" | "notFound" | "aboveListPrice" | "productHasNoOptions" | "tooManyOptions" | "severalShipments" | "shipmentNotReady" | "shipmentCancelled" | "shipmentDelivered";
                    value?: string;
                    limit?: number;
                    otherRowNumber?: number;
                }[];
            };
        };
        BannerInput: {
            id: string;
            title: string;
            subtitle: string;
            image: string;
            /** @enum {string} */
            linkKind: "product" | "category" | "event";
            linkId: string;
        };
        HomeInput: {
            schedule: components["schemas"]["ScheduleInput"];
            banners: components["schemas"]["BannerInput"][];
            liveStreams: components["schemas"]["LiveSummaryInput"][];
            categories: components["schemas"]["CategoryInput"][];
            /** @description The first page of /products?sort=discount */
            deals: {
                items: components["schemas"]["ProductCardInput"][];
                nextCursor: string | null;
                /** @description `q` retyped on a Korean keyboard, when that finds products and `q` finds none */
                correctedQuery: string | null;
            };
        };
        ProductDetailInput: {
            offer: components["schemas"]["ProductOfferInput"];
            airing: components["schemas"]["AiringInput"] | null;
            liveMoment: components["schemas"]["LiveMomentInput"] | null;
            code: string;
            description: string;
            images: string[];
            category: components["schemas"]["CategoryInput"];
            seller: components["schemas"]["SellerDetailsInput"];
        };
        SessionUser: {
            /** Format: uuid */
            id: string;
            name: string;
            /** @enum {string} */
            role: "member" | "consultant" | "merchandiser";
            /** @enum {string} */
            level: "welcome" | "silver" | "gold" | "vip";
        };
        DeviceSession: {
            /** Format: uuid */
            id: string;
            deviceName: string;
            /** Format: date-time */
            createdAt: string;
            isCurrent: boolean;
        };
        Account: {
            name: string;
            email: string | null;
            phone: string | null;
            biometricEnabled: boolean;
            /** Format: date-time */
            createdAt: string;
            consents: {
                /** @enum {string} */
                kind: "age14" | "terms" | "privacy" | "marketing" | "nightMarketing";
                /** Format: date-time */
                grantedAt: string;
            }[];
        };
        MemberSummary: {
            /** Format: uuid */
            id: string;
            name: string;
            email: string | null;
            phone: string | null;
            /** @enum {string} */
            role: "member" | "consultant" | "merchandiser";
            /** @enum {string} */
            level: "welcome" | "silver" | "gold" | "vip";
            /** Format: date-time */
            createdAt: string;
            deletionRequestedAt: string | null;
        };
        MemberDetail: {
            /** Format: uuid */
            id: string;
            name: string;
            email: string | null;
            phone: string | null;
            /** @enum {string} */
            role: "member" | "consultant" | "merchandiser";
            /** @enum {string} */
            level: "welcome" | "silver" | "gold" | "vip";
            /** Format: date-time */
            createdAt: string;
            deletionRequestedAt: string | null;
            consents: {
                id: number;
                /** @enum {string} */
                kind: "age14" | "terms" | "privacy" | "marketing" | "nightMarketing";
                /** Format: date-time */
                grantedAt: string;
                withdrawnAt: string | null;
            }[];
        };
        SavedAddress: {
            recipientName: string;
            recipientPhone: string;
            address: string;
            /** @default  */
            addressDetail: string;
            /** @default  */
            postcode: string;
            /** @default  */
            deliveryNote: string;
            /** Format: uuid */
            id: string;
        };
        OrderSummary: {
            /** Format: uuid */
            id: string;
            number: string;
            /** @enum {string} */
            status: "pending" | "paid" | "preparing" | "shipped" | "delivered" | "cancelled" | "returned";
            /** @enum {string} */
            paymentStatus: "unknown" | "awaitingDeposit" | "paid" | "declined" | "cancelled" | "expired" | "reversed";
            total: number;
            isPreorder: boolean;
            giftId: string | null;
            /** Format: date-time */
            createdAt: string;
            firstLine: {
                /** Format: uuid */
                productId: string;
                title: string;
                optionLabel: string | null;
                image: string | null;
                unitPrice: number;
                qty: number;
            };
            lineCount: number;
            openClaim: {
                /** @enum {string} */
                kind: "cancellation" | "return" | "exchange";
                /** @enum {string} */
                status: "stopping" | "requested" | "received" | "completed" | "withdrawn" | "rejected";
            } | null;
        };
        Refund: {
            /** @description What the units cost after their share of the discounts */
            goodsWon: number;
            adjustments: {
                /** @enum {string} */
                kind: "lineCoupon" | "cartCoupon" | "cardBenefit" | "freeShipping" | "shippingFee" | "returnShipping";
                /**
                 * Format: uuid
                 * @description The coupon, card benefit or shipment
                 */
                sourceId: string;
                /** @description Negative where it is deducted from the refund */
                amountWon: number;
            }[];
            /** @description Negative where the units cannot go without the rest of the order */
            refundWon: number;
            /** @description Whether the refund can still rise, when an earlier return of the order closes */
            isProvisional: boolean;
        };
        OrderClaim: {
            /** @description What the units cost after their share of the discounts */
            goodsWon: number;
            adjustments: {
                /** @enum {string} */
                kind: "lineCoupon" | "cartCoupon" | "cardBenefit" | "freeShipping" | "shippingFee" | "returnShipping";
                /**
                 * Format: uuid
                 * @description The coupon, card benefit or shipment
                 */
                sourceId: string;
                /** @description Negative where it is deducted from the refund */
                amountWon: number;
            }[];
            /** @description Negative where the units cannot go without the rest of the order */
            refundWon: number;
            /** @description Whether the refund can still rise, when an earlier return of the order closes */
            isProvisional: boolean;
            /** Format: uuid */
            id: string;
            /** @enum {string} */
            kind: "cancellation" | "return" | "exchange";
            /** @enum {string} */
            cause: "changeOfMind" | "faulty" | "notAsDescribed" | "unavailable";
            /** @enum {string} */
            status: "stopping" | "requested" | "received" | "completed" | "withdrawn" | "rejected";
            reason: string;
            rejectionReason: string | null;
            lines: {
                /** Format: uuid */
                productId: string;
                title: string;
                optionLabel: string | null;
                image: string | null;
                unitPrice: number;
                qty: number;
                /** Format: uuid */
                lineId: string;
                /** Format: uuid */
                skuId: string;
                replacementSkuId: string | null;
                replacementLabel: string | null;
            }[];
            carrier: ("cj" | "hanjin" | "lotte" | "koreaPost" | "logen" | "kyungdong") | null;
            trackingNumber: string | null;
            dueOn: (string & (unknown & unknown)) | null;
            /** Format: date-time */
            createdAt: string;
            refundSentAt: string | null;
        };
        OrderDetail: {
            /** Format: uuid */
            id: string;
            number: string;
            /** @enum {string} */
            status: "pending" | "paid" | "preparing" | "shipped" | "delivered" | "cancelled" | "returned";
            /** @enum {string} */
            paymentStatus: "unknown" | "awaitingDeposit" | "paid" | "declined" | "cancelled" | "expired" | "reversed";
            total: number;
            isPreorder: boolean;
            giftId: string | null;
            /** Format: date-time */
            createdAt: string;
            subtotal: number;
            couponDiscount: number;
            cardDiscount: number;
            shippingFee: number;
            paymentMethod: ("applePay" | "card" | "bankTransfer") | null;
            /** Format: uuid */
            attemptId: string;
            broadcastId: string | null;
            liveStreamId: string | null;
            address: {
                recipientName: string;
                recipientPhone: string;
                address: string;
                /** @default  */
                addressDetail: string;
                /** @default  */
                postcode: string;
                /** @default  */
                deliveryNote: string;
            } | null;
            isFromCart: boolean;
            paidAt: string | null;
            deleteAt: string | null;
            shipments: {
                /** Format: uuid */
                id: string;
                /** @enum {string} */
                status: "pending" | "paid" | "preparing" | "shipped" | "delivered" | "cancelled" | "returned";
                /** Format: uuid */
                sellerId: string;
                sellerName: string;
                /** @enum {string} */
                shippingType: "fast" | "standard";
                shippingFee: number;
                /** Format: date */
                deliveryDate: string & (unknown & unknown);
                isAwaitingAddress: boolean;
                carrier: ("cj" | "hanjin" | "lotte" | "koreaPost" | "logen" | "kyungdong") | null;
                trackingNumber: string | null;
                preparingAt: string | null;
                shippedAt: string | null;
                deliveredAt: string | null;
                lines: {
                    /** Format: uuid */
                    productId: string;
                    title: string;
                    optionLabel: string | null;
                    image: string | null;
                    unitPrice: number;
                    qty: number;
                    /** Format: uuid */
                    id: string;
                    optionId: string | null;
                    broadcastId: string | null;
                    liveStreamId: string | null;
                }[];
            }[];
            /** @description Newest first */
            claims: components["schemas"]["OrderClaim"][];
        };
        Coupon: {
            id: string;
            name: string;
            /** @enum {string} */
            source: "welcome" | "monthly" | "product" | "event";
            /** @enum {string} */
            appliesTo: "line" | "cart";
            /** @enum {string} */
            kind: "amount" | "percent";
            value: number;
            maxDiscount: number | null;
            minOrder: number;
            /** @description Null for all products */
            scopeProductCount: number | null;
            levelRequired: ("welcome" | "silver" | "gold" | "vip") | null;
            /** Format: date-time */
            validFrom: string;
            /** @description Exclusive */
            validTo: string | null;
            /** @description How many days a copy lasts from its issue */
            validDays: number | null;
            /** @description Set for a first-come coupon */
            totalLimit: number | null;
        };
        ClaimableCoupon: {
            id: string;
            name: string;
            /** @enum {string} */
            source: "welcome" | "monthly" | "product" | "event";
            /** @enum {string} */
            appliesTo: "line" | "cart";
            /** @enum {string} */
            kind: "amount" | "percent";
            value: number;
            maxDiscount: number | null;
            minOrder: number;
            /** @description Null for all products */
            scopeProductCount: number | null;
            levelRequired: ("welcome" | "silver" | "gold" | "vip") | null;
            /** Format: date-time */
            validFrom: string;
            /** @description Exclusive */
            validTo: string | null;
            /** @description How many days a copy lasts from its issue */
            validDays: number | null;
            /** @description Set for a first-come coupon */
            totalLimit: number | null;
            /** @enum {string} */
            claimState: "claimable" | "held" | "limitReached" | "outsideValidity" | "levelTooLow" | "exhausted";
        };
        UserCoupon: {
            id: number;
            coupon: components["schemas"]["Coupon"];
            /** @enum {string} */
            status: "available" | "used" | "expired";
            /** Format: date-time */
            claimedAt: string;
            /**
             * Format: date-time
             * @description When this copy expires; exclusive
             */
            validTo: string;
            usedOrderId: string | null;
        };
        ProductCard: {
            id: string;
            title: string;
            image: string | null;
            listPrice: number;
            salePrice: number;
            discountPercent: number;
            /** @description For one unit of the cheapest option in stock: salePrice + extraPrice - couponDiscount - cardDiscount */
            maxBenefit: {
                price: number;
                extraPrice: number;
                couponId: string | null;
                couponDiscount: number;
                paymentMethod: ("applePay" | "card" | "bankTransfer") | null;
                cardDiscount: number;
            };
            /** @enum {string} */
            shippingType: "fast" | "standard";
            /** @description The KST day on which an order placed now arrives */
            deliveryDate: string;
            /** @description For one unit */
            shippingFee: number;
            isSoldOut: boolean;
            /** @description The units left, when there are few */
            lowStock: number | null;
            hasOptions: boolean;
            rating: number | null;
            reviewCount: number;
        };
        OfferOption: {
            id: string;
            label: string;
            extraPrice: number;
            isSoldOut: boolean;
            /** @description The units left, when there are few */
            lowStock: number | null;
            /** @description The most units that one line may have */
            maxQty: number;
        };
        ProductOffer: {
            id: string;
            title: string;
            image: string | null;
            listPrice: number;
            salePrice: number;
            discountPercent: number;
            /** @description For one unit of the cheapest option in stock: salePrice + extraPrice - couponDiscount - cardDiscount */
            maxBenefit: {
                price: number;
                extraPrice: number;
                couponId: string | null;
                couponDiscount: number;
                paymentMethod: ("applePay" | "card" | "bankTransfer") | null;
                cardDiscount: number;
            };
            /** @enum {string} */
            shippingType: "fast" | "standard";
            /** @description The KST day on which an order placed now arrives */
            deliveryDate: string;
            /** @description For one unit */
            shippingFee: number;
            isSoldOut: boolean;
            /** @description The units left, when there are few */
            lowStock: number | null;
            hasOptions: boolean;
            rating: number | null;
            reviewCount: number;
            options: components["schemas"]["OfferOption"][];
            /** @description The most units that one line may have */
            maxQty: number;
            perMemberLimit: number | null;
            isPreorder: boolean;
            coupons: components["schemas"]["ClaimableCoupon"][];
        };
        StaffOrder: {
            /** Format: uuid */
            id: string;
            number: string;
            /** @enum {string} */
            status: "pending" | "paid" | "preparing" | "shipped" | "delivered" | "cancelled" | "returned";
            /** @enum {string} */
            paymentStatus: "unknown" | "awaitingDeposit" | "paid" | "declined" | "cancelled" | "expired" | "reversed";
            total: number;
            isPreorder: boolean;
            giftId: string | null;
            /** Format: date-time */
            createdAt: string;
            subtotal: number;
            couponDiscount: number;
            cardDiscount: number;
            shippingFee: number;
            paymentMethod: ("applePay" | "card" | "bankTransfer") | null;
            /** Format: uuid */
            attemptId: string;
            broadcastId: string | null;
            liveStreamId: string | null;
            address: {
                recipientName: string;
                recipientPhone: string;
                address: string;
                /** @default  */
                addressDetail: string;
                /** @default  */
                postcode: string;
                /** @default  */
                deliveryNote: string;
            } | null;
            isFromCart: boolean;
            paidAt: string | null;
            deleteAt: string | null;
            shipments: {
                /** Format: uuid */
                id: string;
                /** @enum {string} */
                status: "pending" | "paid" | "preparing" | "shipped" | "delivered" | "cancelled" | "returned";
                /** Format: uuid */
                sellerId: string;
                sellerName: string;
                /** @enum {string} */
                shippingType: "fast" | "standard";
                shippingFee: number;
                /** Format: date */
                deliveryDate: string & (unknown & unknown);
                isAwaitingAddress: boolean;
                carrier: ("cj" | "hanjin" | "lotte" | "koreaPost" | "logen" | "kyungdong") | null;
                trackingNumber: string | null;
                preparingAt: string | null;
                shippedAt: string | null;
                deliveredAt: string | null;
                lines: {
                    /** Format: uuid */
                    productId: string;
                    title: string;
                    optionLabel: string | null;
                    image: string | null;
                    unitPrice: number;
                    qty: number;
                    /** Format: uuid */
                    id: string;
                    optionId: string | null;
                    broadcastId: string | null;
                    liveStreamId: string | null;
                }[];
            }[];
            /** @description Newest first */
            claims: components["schemas"]["OrderClaim"][];
            buyer: {
                /** Format: uuid */
                id: string;
                name: string;
                phone: string | null;
            };
        };
        BankTransfer: {
            bankName: string;
            accountNumber: string;
            amountWon: number;
            /** Format: date-time */
            dueAt: string;
            holderName: string;
            /** @description Refunds and unmatched deposits that the mall has yet to send */
            owedWon: number;
            unmatchedDeposits: {
                /** Format: uuid */
                id: string;
                amountWon: number;
                /** @enum {string} */
                outcome: "matched" | "wrongAmount" | "late" | "second" | "unknownAccount";
            }[];
            refundAccount: {
                bankName: string;
                holderName: string;
                lastDigits: string;
            } | null;
            cashReceipt: {
                /** @enum {string} */
                purpose: "incomeDeduction" | "expenseProof";
                lastDigits: string;
                isIssued: boolean;
            } | null;
        };
        Airing: {
            id: string;
            title: string;
            /** @enum {string} */
            channel: "tv" | "shopPlus";
            /** Format: date-time */
            startsAt: string;
            /** Format: date-time */
            endsAt: string;
        };
        Broadcast: {
            id: string;
            title: string;
            /** @enum {string} */
            channel: "tv" | "shopPlus";
            /** Format: date-time */
            startsAt: string;
            /** Format: date-time */
            endsAt: string;
            products: components["schemas"]["ProductCard"][];
        };
        Schedule: {
            /** @description In order of start */
            broadcasts: components["schemas"]["Broadcast"][];
            /** @description The HLS address of each channel that has one */
            streamUrls: {
                [key: string]: string;
            };
        };
        StaffBroadcast: {
            id: string;
            title: string;
            /** @enum {string} */
            channel: "tv" | "shopPlus";
            /** Format: date-time */
            startsAt: string;
            /** Format: date-time */
            endsAt: string;
            productIds: string[];
            version: number;
        };
        CartLine: {
            /** @description The option's id, or the product's where it has no options */
            id: string;
            productId: string;
            optionId: string | null;
            qty: number;
            deliveryGroupKey: string;
            isSelected: boolean;
            broadcastId: string | null;
            liveStreamId: string | null;
            title: string;
            image: string | null;
            optionLabel: string | null;
            listSubtotal: number;
            subtotal: number;
            maxQty: number;
            perMemberLimit: number | null;
            deliveryDate: string;
            isPreorder: boolean;
            /** @description Why the line cannot be ordered. The totals leave it out, selected or not */
            problem: ("unavailable" | "soldOut" | "stockExceeded" | "memberLimitExceeded") | null;
        };
        CartGroup: {
            key: string;
            sellerName: string;
            /** @enum {string} */
            shippingType: "fast" | "standard";
            lines: components["schemas"]["CartLine"][];
            subtotal: number;
            shippingFee: number;
            amountToFreeShipping: number;
        };
        Cart: {
            groups: components["schemas"]["CartGroup"][];
            lineCount: number;
            listSubtotal: number;
            subtotal: number;
            shippingFee: number;
            /** @description Of the selected lines, before coupons and card benefits */
            total: number;
        };
        Category: {
            id: string;
            name: string;
            englishName: string;
            image: string | null;
        };
        SellerDetails: {
            name: string;
            representative: string;
            businessNumber: string;
            mailOrderNumber: string;
            address: string;
            phone: string;
            email: string;
        };
        InquirySummary: {
            /** Format: uuid */
            id: string;
            /** @description Null for another member's private inquiry */
            title: string | null;
            /** @enum {string} */
            status: "open" | "answered";
            isPrivate: boolean;
            isMine: boolean;
            /** @description Masked */
            authorName: string;
            /** @enum {string} */
            kind: "product" | "order" | "general";
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            statusChangedAt: string;
        };
        Inquiry: {
            /** Format: uuid */
            id: string;
            /** @description Null for another member's private inquiry */
            title: string | null;
            /** @enum {string} */
            status: "open" | "answered";
            isPrivate: boolean;
            isMine: boolean;
            /** @description Masked */
            authorName: string;
            /** @enum {string} */
            kind: "product" | "order" | "general";
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            statusChangedAt: string;
            product: {
                /** Format: uuid */
                id: string;
                title: string;
                image: string | null;
            } | null;
            order: {
                /** Format: uuid */
                id: string;
                title: string;
                image: string | null;
                number: string;
                /** @enum {string} */
                status: "pending" | "paid" | "preparing" | "shipped" | "delivered" | "cancelled" | "returned";
                total: number;
            } | null;
            posts: {
                /** Format: uuid */
                id: string;
                isAnswer: boolean;
                body: string;
                photoIds: string[];
                /** Format: date-time */
                createdAt: string;
            }[];
        };
        ChatMessage: {
            product: {
                /** Format: uuid */
                id: string;
                title: string;
                image: string | null;
            } | null;
            order: {
                /** Format: uuid */
                id: string;
                title: string;
                image: string | null;
                number: string;
                /** @enum {string} */
                status: "pending" | "paid" | "preparing" | "shipped" | "delivered" | "cancelled" | "returned";
                total: number;
            } | null;
            /** Format: uuid */
            threadId: string;
            sequence: number;
            /** @enum {string} */
            kind: "member" | "consultant" | "afterHours" | "joined" | "closed";
            senderName: string | null;
            /** @description The idempotency-key that it was sent with */
            clientKey: string | null;
            text: string;
            photoIds: string[];
            /** Format: date-time */
            sentAt: string;
        };
        ThreadSummary: {
            /** Format: uuid */
            id: string;
            /** @enum {string} */
            status: "waiting" | "active" | "closed";
            consultantName: string | null;
            /** @description Empty where the last message is only an attachment */
            lastText: string;
            /** Format: date-time */
            lastMessageAt: string;
            unreadCount: number;
        };
        Notification: {
            /** @enum {string} */
            type: "broadcastStart" | "liveStart" | "orderStatus" | "chatReply" | "chatWaiting" | "inquiryAnswer" | "eventResult" | "coupon" | "restock" | "review" | "post";
            id: string;
            sequence: number;
            message: string;
            params: {
                [key: string]: string | number;
            };
            isRead: boolean;
            isMuted: boolean;
            /** Format: date-time */
            createdAt: string;
        };
        ReceivedGift: {
            code: string;
            /** @enum {string} */
            status: "unpaid" | "sent" | "addressed" | "declined" | "expired" | "cancelled";
            /** @enum {string} */
            orderStatus: "pending" | "paid" | "preparing" | "shipped" | "delivered" | "cancelled" | "returned";
            message: string;
            /** Format: date-time */
            createdAt: string;
            /** @description Null until the order is paid */
            expiresAt: string | null;
            /** @description Null unless the status is addressed */
            deliveryDate: (string & (unknown & unknown)) | null;
            lines: {
                title: string;
                optionLabel: string | null;
                image: string | null;
                qty: number;
            }[];
            senderName: string;
        };
        SentGift: {
            code: string;
            /** @enum {string} */
            status: "unpaid" | "sent" | "addressed" | "declined" | "expired" | "cancelled";
            /** @enum {string} */
            orderStatus: "pending" | "paid" | "preparing" | "shipped" | "delivered" | "cancelled" | "returned";
            message: string;
            /** Format: date-time */
            createdAt: string;
            /** @description Null until the order is paid */
            expiresAt: string | null;
            /** @description Null unless the status is addressed */
            deliveryDate: (string & (unknown & unknown)) | null;
            lines: {
                title: string;
                optionLabel: string | null;
                image: string | null;
                qty: number;
            }[];
            /** Format: uuid */
            orderId: string;
            recipientName: string;
            recipientPhone: string;
            url: string;
        };
        CheckoutQuote: {
            subtotal: number;
            couponDiscount: number;
            cardDiscount: number;
            shippingFee: number;
            total: number;
            /** Format: date-time */
            quotedAt: string;
            groups: {
                key: string;
                /** Format: uuid */
                sellerId: string;
                sellerName: string;
                /** @enum {string} */
                shippingType: "fast" | "standard";
                shippingFee: number;
                /** Format: date */
                deliveryDate: string & (unknown & unknown);
                lines: {
                    /** Format: uuid */
                    productId: string;
                    title: string;
                    optionLabel: string | null;
                    image: string | null;
                    unitPrice: number;
                    qty: number;
                    /** Format: uuid */
                    skuId: string;
                    preorderStartsAt: string | null;
                    maxQty: number;
                }[];
            }[];
            shortLines: {
                /** Format: uuid */
                productId: string;
                title: string;
                optionLabel: string | null;
                image: string | null;
                unitPrice: number;
                qty: number;
                /** Format: uuid */
                skuId: string;
                preorderStartsAt: string | null;
                /** @enum {string} */
                shortage: "soldOut" | "memberLimit";
                availableQty: number;
            }[];
            coupons: {
                /** Format: uuid */
                couponId: string;
                skuId: string | null;
                discount: number;
            }[];
            usableCoupons: {
                /** Format: uuid */
                id: string;
                name: string;
                /** @enum {string} */
                appliesTo: "line" | "cart";
                /** @enum {string} */
                kind: "amount" | "percent";
                value: number;
                maxDiscount: number | null;
                minOrder: number;
                productScope: string[] | null;
                /** Format: date-time */
                validFrom: string;
                /** Format: date-time */
                validTo: string;
            }[];
            paymentMethod: ("applePay" | "card" | "bankTransfer") | null;
            methods: {
                /** @enum {string} */
                method: "applePay" | "card" | "bankTransfer";
                cardDiscount: number;
                benefits: {
                    discountPercent: number;
                    maxDiscount: number;
                    minOrder: number;
                }[];
            }[];
            unknownAttemptId: string | null;
        };
        PaymentAttempt: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            orderId: string;
            /** @enum {string} */
            status: "unknown" | "awaitingDeposit" | "paid" | "declined" | "cancelled" | "expired" | "reversed";
        };
        PostComment: {
            /** Format: uuid */
            id: string;
            author: {
                /** Format: uuid */
                id: string;
                /** @description Masked */
                name: string;
            };
            text: string;
            /** Format: date-time */
            createdAt: string;
            /** @description Only the author receives hidden content */
            hiddenReason: string | null;
        };
        Post: {
            /** Format: uuid */
            id: string;
            author: {
                /** Format: uuid */
                id: string;
                /** @description Masked */
                name: string;
            };
            text: string;
            /** Format: date-time */
            createdAt: string;
            /** @description Only the author receives hidden content */
            hiddenReason: string | null;
            photoIds: string[];
            likeCount: number;
            commentCount: number;
            isLiked: boolean;
        };
        DiagnosticReport: {
            funnel: {
                /** @enum {string} */
                step: "viewed" | "checkout" | "ordered" | "paid";
                count: number;
            }[];
            versions: {
                appVersion: string;
                viewCount: number;
                errorCount: number;
                crashCount: number;
            }[];
            errors: {
                appVersion: string;
                fingerprint: string;
                source: string;
                errorName: string;
                position: string;
                isFatal: boolean;
                count: number;
                topDevice: string;
            }[];
        };
        StaffEvent: {
            /** @enum {string} */
            type: "event" | "experienceGroup";
            title: string;
            description: string;
            levelRequired: ("welcome" | "silver" | "gold" | "vip") | null;
            /** @description The number of winners */
            capacity: number;
            /** Format: date-time */
            opensAt: string;
            /** Format: date-time */
            applyUntil: string;
            /** @description Ignored unless the type is experienceGroup */
            productId: string | null;
            couponId: string | null;
            /** @enum {string} */
            couponTiming: "entry" | "selection";
            /** Format: uuid */
            id: string;
            version: number;
            /** @enum {string} */
            phase: "upcoming" | "open" | "closed" | "announced";
            entryCount: number;
            pickedCount: number;
        };
        EventSummary: {
            /** @enum {string} */
            type: "event" | "experienceGroup";
            title: string;
            levelRequired: ("welcome" | "silver" | "gold" | "vip") | null;
            /** @description The number of winners */
            capacity: number;
            /** Format: date-time */
            applyUntil: string;
            /** Format: uuid */
            id: string;
            /** @enum {string} */
            phase: "upcoming" | "open" | "closed" | "announced";
            image: string | null;
            /** @description The caller's */
            entryStatus: ("applied" | "selected" | "notSelected") | null;
        };
        EventDetail: {
            /** @enum {string} */
            type: "event" | "experienceGroup";
            title: string;
            levelRequired: ("welcome" | "silver" | "gold" | "vip") | null;
            /** @description The number of winners */
            capacity: number;
            /** Format: date-time */
            applyUntil: string;
            /** Format: uuid */
            id: string;
            /** @enum {string} */
            phase: "upcoming" | "open" | "closed" | "announced";
            image: string | null;
            /** @description The caller's */
            entryStatus: ("applied" | "selected" | "notSelected") | null;
            description: string;
            /** Format: date-time */
            opensAt: string;
            /** @enum {string} */
            couponTiming: "entry" | "selection";
            /** @description Ignored unless the type is experienceGroup */
            productId: string | null;
            productTitle: string | null;
            options: {
                /** Format: uuid */
                id: string;
                label: string;
            }[];
            couponName: string | null;
            /** @description The order that the caller won */
            orderId: string | null;
            /** @description Why the caller cannot apply. Null for a guest */
            refusal: ("eventAlreadyApplied" | "eventNotOpen" | "eventLevelTooLow") | null;
            /** @description Masked. Empty before the announcement */
            winnerNames: string[];
        };
        LiveSummary: {
            id: string;
            title: string;
            hostName: string;
            /** @enum {string} */
            status: "live" | "scheduled" | "ended";
            /** Format: date-time */
            startsAt: string;
            mainProduct: components["schemas"]["ProductCard"] | null;
        };
        LiveState: {
            id: string;
            title: string;
            hostName: string;
            /** @enum {string} */
            status: "live" | "scheduled" | "ended";
            /** Format: date-time */
            startsAt: string;
            /** @description The stream while it is live, and otherwise its replay */
            videoUrl: string | null;
            isReconnecting: boolean;
            isReplayPending: boolean;
            productIds: string[];
            pinnedProductId: string | null;
            notice: string;
            slowModeSeconds: number;
            /** @description The latest drop, while the stream is live */
            coupon: components["schemas"]["Coupon"] | null;
            chapters: {
                productId: string;
                startSeconds: number;
            }[];
        };
        LiveMoment: {
            liveStreamId: string;
            title: string;
            /** @description The product's chapter in the replay; null while the stream is live */
            startSeconds: number | null;
        };
        LiveMessage: {
            id: string;
            sequence: number;
            /** @description Masked */
            authorName: string;
            isHost: boolean;
            text: string;
        };
        StaffLiveStream: {
            id: string;
            title: string;
            hostName: string;
            /** @enum {string} */
            status: "live" | "scheduled" | "ended";
            /** Format: date-time */
            startsAt: string;
            productIds: string[];
            streamUrl: string | null;
            replayUrl: string | null;
            ingest: {
                url: string;
                key: string;
            } | null;
            version: number;
        };
        Membership: {
            /** @enum {string} */
            level: "welcome" | "silver" | "gold" | "vip";
            /** @description The months that the next review counts. It takes place at endsAt */
            period: {
                /** Format: date-time */
                startsAt: string;
                /** Format: date-time */
                endsAt: string;
            };
            /** @description Payments less their refunds, so far in the period */
            paidWon: number;
            /**
             * @description The level that paidWon earns at the next review
             * @enum {string}
             */
            expectedLevel: "welcome" | "silver" | "gold" | "vip";
            nextGoal: {
                /** @enum {string} */
                level: "welcome" | "silver" | "gold" | "vip";
                remainingWon: number;
            } | null;
        };
        LevelBenefits: {
            /** @enum {string} */
            level: "welcome" | "silver" | "gold" | "vip";
            minimumWon: number;
            monthlyCoupons: components["schemas"]["Coupon"][];
        };
        ModerationItem: {
            /** Format: uuid */
            id: string;
            /** @enum {string} */
            kind: "review" | "post" | "comment";
            /** Format: uuid */
            authorId: string;
            /** @description Masked */
            authorName: string;
            /** @description A review's product, or the start of a comment's post */
            subject: string | null;
            text: string;
            photoIds: string[];
            hiddenReason: string | null;
            /** Format: date-time */
            createdAt: string;
            openReports: {
                /** @enum {string} */
                reason: "abuse" | "obscenity" | "advertising" | "privacy" | "other";
                count: number;
            }[];
        };
        Policy: {
            /** @enum {string} */
            kind: "terms" | "privacy" | "marketing" | "returns" | "reviews";
            version: number;
            koreanText: string;
            englishText: string;
            /** Format: date-time */
            publishedAt: string;
        };
        MallDetails: {
            companyName: string;
            representative: string;
            registrationNumber: string;
            mailOrderNumber: string;
            address: string;
            privacyOfficer: string;
            email: string;
            phone: string;
            serviceHours: string | null;
        };
        Review: {
            /** Format: uuid */
            id: string;
            /** @description Masked */
            authorName: string;
            isMine: boolean;
            rating: number;
            text: string;
            photoIds: string[];
            optionLabel: string | null;
            /** Format: date-time */
            createdAt: string;
            isEdited: boolean;
        };
        ReviewLine: {
            /**
             * Format: uuid
             * @description The order line
             */
            id: string;
            /** Format: uuid */
            productId: string;
            title: string;
            optionLabel: string | null;
            image: string | null;
            isSponsored: boolean;
            isDelivered: boolean;
            /** @description Stays true after the review is deleted */
            wasReviewed: boolean;
            review: {
                /** Format: uuid */
                id: string;
                rating: number;
                text: string;
                photoIds: string[];
            } | null;
        };
        SpreadsheetImport: {
            /** Format: uuid */
            id: string;
            /** @enum {string} */
            kind: "products" | "trackingNumbers" | "deposits";
            fileName: string;
            /** @enum {string} */
            status: "invalid" | "ready" | "applying" | "applied" | "failed";
            rowCount: number;
            processedRowCount: number;
            /** Format: date-time */
            createdAt: string;
            preview: {
                columns: {
                    /** @enum {string} */
                    name: "code" | "title" | "category" | "seller" | "listPrice" | "salePrice" | "shippingType" | "leadDays" | "status" | "perMemberLimit" | "option" | "extraPrice" | "stock" | "description" | "orderNumber" | "shipmentNumber" | "carrier" | "trackingNumber" | "recipientName" | "recipientPhone" | "postcode" | "address" | "deliveryNote" | "qty" | "deliveryDate" | "depositedAt" | "depositTime" | "accountNumber" | "amountWon" | "withdrawalWon" | "depositorName" | "transactionId";
                    header: string;
                    letter: string;
                }[];
                ignoredHeaders: string[];
                /** @description The first rows as they were understood, with values in the order of columns */
                sampleRows: {
                    rowNumber: number;
                    values: (string | number | null)[];
                }[];
            };
            report: {
                outcomeCounts: {
                    [key: string]: number;
                };
                problemCount: number;
                /** @description The first 200, by row */
                problems: {
                    /** @description As Excel numbers it */
                    rowNumber: number;
                    /** @enum {string} */
                    column?: "code" | "title" | "category" | "seller" | "listPrice" | "salePrice" | "shippingType" | "leadDays" | "status" | "perMemberLimit" | "option" | "extraPrice" | "stock" | "description" | "orderNumber" | "shipmentNumber" | "carrier" | "trackingNumber" | "recipientName" | "recipientPhone" | "postcode" | "address" | "deliveryNote" | "qty" | "deliveryDate" | "depositedAt" | "depositTime" | "accountNumber" | "amountWon" | "withdrawalWon" | "depositorName" | "transactionId";
                    /** @enum {string} */
                    code: "required" | "invalidFormat" | "notWholeNumber" | "scientificNotation" | "excelError" | "lostLeadingZeros" | "invalidDate" | "ambiguousDate" | "futureDate" | "unknownChoice" | "tooLong" | "tooLarge" | "tooSmall" | "missingColumn" | "duplicateColumn" | "extraCells" | "duplicateRow" | "conflictingRows" | "notFound" | "aboveListPrice" | "productHasNoOptions" | "tooManyOptions" | "severalShipments" | "shipmentNotReady" | "shipmentCancelled" | "shipmentDelivered";
                    value?: string;
                    limit?: number;
                    otherRowNumber?: number;
                }[];
            };
        };
        Banner: {
            id: string;
            title: string;
            subtitle: string;
            image: string;
            /** @enum {string} */
            linkKind: "product" | "category" | "event";
            linkId: string;
        };
        Home: {
            schedule: components["schemas"]["Schedule"];
            banners: components["schemas"]["Banner"][];
            liveStreams: components["schemas"]["LiveSummary"][];
            categories: components["schemas"]["Category"][];
            /** @description The first page of /products?sort=discount */
            deals: {
                items: components["schemas"]["ProductCard"][];
                nextCursor: string | null;
                /** @description `q` retyped on a Korean keyboard, when that finds products and `q` finds none */
                correctedQuery: string | null;
            };
        };
        ProductDetail: {
            offer: components["schemas"]["ProductOffer"];
            airing: components["schemas"]["Airing"] | null;
            liveMoment: components["schemas"]["LiveMoment"] | null;
            code: string;
            description: string;
            images: string[];
            category: components["schemas"]["Category"];
            seller: components["schemas"]["SellerDetails"];
        };
    };
    responses: never;
    parameters: never;
    requestBodies: never;
    headers: never;
    pathItems: never;
}
export type $defs = Record<string, never>;
export interface operations {
    getQueueCounts: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        counts: {
                            [key: string]: number;
                        };
                    };
                };
            };
        };
    };
    listRecordOptions: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
                search?: string;
                /** @description Comma-separated ids */
                ids?: string;
            };
            header?: never;
            path: {
                kind: "products" | "categories" | "sellers" | "coupons" | "broadcasts" | "liveStreams" | "events";
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: {
                            /** Format: uuid */
                            id: string;
                            label: string;
                            description: string | null;
                            image: string | null;
                        }[];
                        nextCursor: string | null;
                    };
                };
            };
        };
    };
    listStaffLog: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
                search?: string;
                action?: string;
                from?: string & (unknown & unknown);
                /** @description Inclusive */
                to?: string & (unknown & unknown);
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: {
                            id: number;
                            staffName: string;
                            staffEmail: string | null;
                            /** @description The operationId of the route */
                            action: string;
                            targetId: string | null;
                            reason: string | null;
                            input: {
                                [key: string]: unknown;
                            };
                            /** @description Null when the server stopped before it replied */
                            statusCode: number | null;
                            /** Format: date-time */
                            createdAt: string;
                        }[];
                        nextCursor: string | null;
                    };
                };
            };
        };
    };
    getStaffLogEntry: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: number;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        id: number;
                        staffName: string;
                        staffEmail: string | null;
                        /** @description The operationId of the route */
                        action: string;
                        targetId: string | null;
                        reason: string | null;
                        input: {
                            [key: string]: unknown;
                        };
                        /** @description Null when the server stopped before it replied */
                        statusCode: number | null;
                        /** Format: date-time */
                        createdAt: string;
                    };
                };
            };
        };
    };
    getMallDetails: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MallDetails"];
                };
            };
        };
    };
    getPolicy: {
        parameters: {
            query?: {
                /** @description The latest when left out */
                version?: number;
            };
            header?: never;
            path: {
                kind: "terms" | "privacy" | "marketing" | "returns" | "reviews";
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Policy"];
                };
            };
        };
    };
    publishPolicy: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                kind: "terms" | "privacy" | "marketing" | "returns" | "reviews";
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** @description The version that was edited */
                    version: number;
                    koreanText: string;
                    englishText: string;
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Policy"];
                };
            };
        };
    };
    sendDiagnostics: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** @enum {string} */
                    platform: "ios" | "android" | "web";
                    appVersion: string;
                    osVersion: string | null;
                    model: string | null;
                    events: ({
                        /** @enum {string} */
                        type: "screenView";
                        /** @enum {string} */
                        screen: "Account" | "Addresses" | "BlockedMembers" | "Broadcast" | "BroadcastAlarms" | "CancelOrder" | "Cart" | "Category" | "ChangeName" | "ChangePassword" | "ChangePhone" | "Chat" | "ChatHistory" | "Checkout" | "CheckoutSheet" | "Community" | "Console" | "CouponProducts" | "CouponWallet" | "DeleteAccount" | "Devices" | "Event" | "EventEntries" | "Events" | "FindEmail" | "ForgotPassword" | "GiftLink" | "Gifts" | "Home" | "Inbox" | "Inquiries" | "Inquiry" | "Live" | "LivePlayer" | "Membership" | "My" | "MyReviews" | "NewInquiry" | "NotFound" | "NotificationSettings" | "OrderComplete" | "OrderDetail" | "Orders" | "Permissions" | "Policies" | "Policy" | "Post" | "PostEditor" | "Product" | "ProductInquiries" | "ProductPreview" | "ProductReviews" | "RecentlyViewed" | "Report" | "ResetPassword" | "RestockAlerts" | "ReturnOrder" | "ReviewEditor" | "Search" | "SeenOnTv" | "Settings" | "SignIn" | "SignUp" | "Tv" | "Wishlist";
                    } | {
                        /** @enum {string} */
                        type: "error";
                        /** @enum {string} */
                        source: "Account" | "Addresses" | "BlockedMembers" | "Broadcast" | "BroadcastAlarms" | "CancelOrder" | "Cart" | "Category" | "ChangeName" | "ChangePassword" | "ChangePhone" | "Chat" | "ChatHistory" | "Checkout" | "CheckoutSheet" | "Community" | "Console" | "CouponProducts" | "CouponWallet" | "DeleteAccount" | "Devices" | "Event" | "EventEntries" | "Events" | "FindEmail" | "ForgotPassword" | "GiftLink" | "Gifts" | "Home" | "Inbox" | "Inquiries" | "Inquiry" | "Live" | "LivePlayer" | "Membership" | "My" | "MyReviews" | "NewInquiry" | "NotFound" | "NotificationSettings" | "OrderComplete" | "OrderDetail" | "Orders" | "Permissions" | "Policies" | "Policy" | "Post" | "PostEditor" | "Product" | "ProductInquiries" | "ProductPreview" | "ProductReviews" | "RecentlyViewed" | "Report" | "ResetPassword" | "RestockAlerts" | "ReturnOrder" | "ReviewEditor" | "Search" | "SeenOnTv" | "Settings" | "SignIn" | "SignUp" | "Tv" | "Wishlist" | "Alarms" | "Notifications" | "Overlay" | "SignOut" | "StartUp" | "Uncaught" | "Other";
                        /** @enum {string} */
                        errorName: "ApiError" | "Error" | "RangeError" | "ReferenceError" | "SyntaxError" | "TypeError" | "Other";
                        isFatal: boolean;
                        fingerprint: string;
                        line: number;
                        column: number;
                    })[];
                };
            };
        };
        responses: {
            /** @description Default Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
        };
    };
    getDiagnosticReport: {
        parameters: {
            query?: {
                /** @description KST days, ending with today */
                dayCount?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["DiagnosticReport"];
                };
            };
        };
    };
    listNotifications: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["Notification"][];
                        nextCursor: string | null;
                    };
                };
            };
        };
    };
    countUnreadNotifications: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        unreadCount: number;
                    };
                };
            };
        };
    };
    markNotificationsRead: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    firstSequence: number;
                    lastSequence: number;
                };
            };
        };
        responses: {
            /** @description Default Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
        };
    };
    getNotificationSettings: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        mutedKinds: ("orders" | "broadcasts" | "restocks" | "support" | "benefits" | "activity")[];
                    };
                };
            };
        };
    };
    setNotificationKindMuted: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                kind: "orders" | "broadcasts" | "restocks" | "support" | "benefits" | "activity";
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    isMuted: boolean;
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        mutedKinds: ("orders" | "broadcasts" | "restocks" | "support" | "benefits" | "activity")[];
                    };
                };
            };
        };
    };
    registerDevice: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** Format: uuid */
                        token: string;
                        missed: components["schemas"]["Notification"][];
                    };
                };
            };
        };
    };
    unregisterDevice: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
        };
    };
    uploadPhoto: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** Format: uuid */
                        id: string;
                    };
                };
            };
        };
    };
    getPhoto: {
        parameters: {
            query?: {
                size?: number;
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
        };
    };
    listStaffHolidays: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
                search?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: {
                            id: string;
                            version: number;
                            /** Format: date */
                            day: string & (unknown & unknown);
                            name: string;
                        }[];
                        nextCursor: string | null;
                    };
                };
            };
        };
    };
    createHoliday: {
        parameters: {
            query?: never;
            header: {
                "idempotency-key": string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** Format: date */
                    day: string & (unknown & unknown);
                    name: string;
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        id: string;
                        version: number;
                        /** Format: date */
                        day: string & (unknown & unknown);
                        name: string;
                    };
                };
            };
        };
    };
    getStaffHoliday: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        id: string;
                        version: number;
                        /** Format: date */
                        day: string & (unknown & unknown);
                        name: string;
                    };
                };
            };
        };
    };
    updateHoliday: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** Format: date */
                    day: string & (unknown & unknown);
                    name: string;
                    /** @description The version that the editor loaded */
                    version: number;
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        id: string;
                        version: number;
                        /** Format: date */
                        day: string & (unknown & unknown);
                        name: string;
                    };
                };
            };
        };
    };
    deleteHoliday: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** Format: uuid */
                        id: string;
                    };
                };
            };
        };
    };
    getHolidayCoverage: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @description The days from today to the last known holiday */
                        coveredDayCount: number;
                        isSufficient: boolean;
                    };
                };
            };
        };
    };
    listCategories: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Category"][];
                };
            };
        };
    };
    getSeller: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SellerDetails"];
                };
            };
        };
    };
    getPicture: {
        parameters: {
            query?: {
                size?: number;
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
        };
    };
    uploadPicture: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        path: string;
                    };
                };
            };
        };
    };
    listStockAdjustments: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: {
                            id: number;
                            optionLabel: string | null;
                            delta: number;
                            stockAfter: number;
                            reason: string;
                            staffName: string;
                            /** Format: date-time */
                            createdAt: string;
                        }[];
                        nextCursor: string | null;
                    };
                };
            };
        };
    };
    adjustStock: {
        parameters: {
            query?: never;
            header: {
                "idempotency-key": string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /**
                     * Format: uuid
                     * @description The id of an option, or of a product that has none
                     */
                    skuId: string;
                    delta: number;
                    reason: string;
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        id: string;
                        version: number;
                        code: string;
                        title: string;
                        description: string;
                        images: string[];
                        listPrice: number;
                        salePrice: number;
                        categoryId: string;
                        sellerId: string;
                        /** @enum {string} */
                        shippingType: "fast" | "standard";
                        leadDays: number;
                        /** @enum {string} */
                        status: "draft" | "onSale" | "soldOut" | "hidden";
                        perMemberLimit: number | null;
                        options: {
                            id: string;
                            label: string;
                            extraPrice: number;
                            stock: number;
                        }[];
                        /** @description The sum over its options, if it has options */
                        stock: number;
                    };
                };
            };
        };
    };
    listStaffProducts: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
                search?: string;
                status?: "draft" | "onSale" | "soldOut" | "hidden";
                categoryId?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: {
                            id: string;
                            code: string;
                            title: string;
                            image: string | null;
                            sellerName: string;
                            salePrice: number;
                            /** @enum {string} */
                            status: "draft" | "onSale" | "soldOut" | "hidden";
                            stock: number;
                        }[];
                        nextCursor: string | null;
                    };
                };
            };
        };
    };
    createProduct: {
        parameters: {
            query?: never;
            header: {
                "idempotency-key": string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    code: string;
                    title: string;
                    description: string;
                    images: string[];
                    listPrice: number;
                    salePrice: number;
                    /** Format: uuid */
                    categoryId: string;
                    /** Format: uuid */
                    sellerId: string;
                    /** @enum {string} */
                    shippingType: "fast" | "standard";
                    leadDays: number;
                    /** @enum {string} */
                    status: "draft" | "onSale" | "soldOut" | "hidden";
                    perMemberLimit: number | null;
                    options: {
                        /**
                         * @description Null for a new option
                         * @default null
                         */
                        id?: string | null;
                        label: string;
                        extraPrice: number;
                        /**
                         * @description Applies only when the request creates the SKU
                         * @default 0
                         */
                        openingStock?: number;
                    }[];
                    /**
                     * @description Applies only when the request creates the SKU
                     * @default 0
                     */
                    openingStock?: number;
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        id: string;
                        version: number;
                        code: string;
                        title: string;
                        description: string;
                        images: string[];
                        listPrice: number;
                        salePrice: number;
                        categoryId: string;
                        sellerId: string;
                        /** @enum {string} */
                        shippingType: "fast" | "standard";
                        leadDays: number;
                        /** @enum {string} */
                        status: "draft" | "onSale" | "soldOut" | "hidden";
                        perMemberLimit: number | null;
                        options: {
                            id: string;
                            label: string;
                            extraPrice: number;
                            stock: number;
                        }[];
                        /** @description The sum over its options, if it has options */
                        stock: number;
                    };
                };
            };
        };
    };
    getStaffProduct: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        id: string;
                        version: number;
                        code: string;
                        title: string;
                        description: string;
                        images: string[];
                        listPrice: number;
                        salePrice: number;
                        categoryId: string;
                        sellerId: string;
                        /** @enum {string} */
                        shippingType: "fast" | "standard";
                        leadDays: number;
                        /** @enum {string} */
                        status: "draft" | "onSale" | "soldOut" | "hidden";
                        perMemberLimit: number | null;
                        options: {
                            id: string;
                            label: string;
                            extraPrice: number;
                            stock: number;
                        }[];
                        /** @description The sum over its options, if it has options */
                        stock: number;
                    };
                };
            };
        };
    };
    updateProduct: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    code: string;
                    title: string;
                    description: string;
                    images: string[];
                    listPrice: number;
                    salePrice: number;
                    /** Format: uuid */
                    categoryId: string;
                    /** Format: uuid */
                    sellerId: string;
                    /** @enum {string} */
                    shippingType: "fast" | "standard";
                    leadDays: number;
                    /** @enum {string} */
                    status: "draft" | "onSale" | "soldOut" | "hidden";
                    perMemberLimit: number | null;
                    options: {
                        /**
                         * @description Null for a new option
                         * @default null
                         */
                        id?: string | null;
                        label: string;
                        extraPrice: number;
                        /**
                         * @description Applies only when the request creates the SKU
                         * @default 0
                         */
                        openingStock?: number;
                    }[];
                    /**
                     * @description Applies only when the request creates the SKU
                     * @default 0
                     */
                    openingStock?: number;
                    /** @description The version that the editor loaded */
                    version: number;
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        id: string;
                        version: number;
                        code: string;
                        title: string;
                        description: string;
                        images: string[];
                        listPrice: number;
                        salePrice: number;
                        categoryId: string;
                        sellerId: string;
                        /** @enum {string} */
                        shippingType: "fast" | "standard";
                        leadDays: number;
                        /** @enum {string} */
                        status: "draft" | "onSale" | "soldOut" | "hidden";
                        perMemberLimit: number | null;
                        options: {
                            id: string;
                            label: string;
                            extraPrice: number;
                            stock: number;
                        }[];
                        /** @description The sum over its options, if it has options */
                        stock: number;
                    };
                };
            };
        };
    };
    deleteProduct: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** Format: uuid */
                        id: string;
                    };
                };
            };
        };
    };
    listStaffCategories: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
                search?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: {
                            id: string;
                            version: number;
                            name: string;
                            englishName: string;
                            image: string | null;
                            position: number;
                        }[];
                        nextCursor: string | null;
                    };
                };
            };
        };
    };
    createCategory: {
        parameters: {
            query?: never;
            header: {
                "idempotency-key": string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    name: string;
                    englishName: string;
                    image: string | null;
                    position: number;
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        id: string;
                        version: number;
                        name: string;
                        englishName: string;
                        image: string | null;
                        position: number;
                    };
                };
            };
        };
    };
    getStaffCategory: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        id: string;
                        version: number;
                        name: string;
                        englishName: string;
                        image: string | null;
                        position: number;
                    };
                };
            };
        };
    };
    updateCategory: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    name: string;
                    englishName: string;
                    image: string | null;
                    position: number;
                    /** @description The version that the editor loaded */
                    version: number;
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        id: string;
                        version: number;
                        name: string;
                        englishName: string;
                        image: string | null;
                        position: number;
                    };
                };
            };
        };
    };
    deleteCategory: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** Format: uuid */
                        id: string;
                    };
                };
            };
        };
    };
    listStaffSellers: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
                search?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: {
                            id: string;
                            version: number;
                            name: string;
                            representative: string;
                            businessNumber: string;
                            mailOrderNumber: string;
                            address: string;
                            phone: string;
                            email: string;
                        }[];
                        nextCursor: string | null;
                    };
                };
            };
        };
    };
    createSeller: {
        parameters: {
            query?: never;
            header: {
                "idempotency-key": string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    name: string;
                    representative: string;
                    businessNumber: string;
                    mailOrderNumber: string;
                    address: string;
                    phone: string;
                    /** Format: email */
                    email: string;
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        id: string;
                        version: number;
                        name: string;
                        representative: string;
                        businessNumber: string;
                        mailOrderNumber: string;
                        address: string;
                        phone: string;
                        email: string;
                    };
                };
            };
        };
    };
    getStaffSeller: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        id: string;
                        version: number;
                        name: string;
                        representative: string;
                        businessNumber: string;
                        mailOrderNumber: string;
                        address: string;
                        phone: string;
                        email: string;
                    };
                };
            };
        };
    };
    updateSeller: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    name: string;
                    representative: string;
                    businessNumber: string;
                    mailOrderNumber: string;
                    address: string;
                    phone: string;
                    /** Format: email */
                    email: string;
                    /** @description The version that the editor loaded */
                    version: number;
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        id: string;
                        version: number;
                        name: string;
                        representative: string;
                        businessNumber: string;
                        mailOrderNumber: string;
                        address: string;
                        phone: string;
                        email: string;
                    };
                };
            };
        };
    };
    deleteSeller: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** Format: uuid */
                        id: string;
                    };
                };
            };
        };
    };
    claimCoupon: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ClaimableCoupon"];
                };
            };
        };
    };
    listWallet: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
                status?: "available" | "used" | "expired";
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["UserCoupon"][];
                        nextCursor: string | null;
                    };
                };
            };
        };
    };
    countWallet: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        available: number;
                        used: number;
                        expired: number;
                    };
                };
            };
        };
    };
    listStaffCoupons: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
                search?: string;
                source?: "welcome" | "monthly" | "product" | "event";
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: {
                            id: string;
                            version: number;
                            name: string;
                            /** @enum {string} */
                            source: "welcome" | "monthly" | "product" | "event";
                            /** @enum {string} */
                            appliesTo: "line" | "cart";
                            /** @enum {string} */
                            kind: "amount" | "percent";
                            value: number;
                            maxDiscount: number | null;
                            minOrder: number;
                            levelRequired: ("welcome" | "silver" | "gold" | "vip") | null;
                            /** Format: date-time */
                            validFrom: string;
                            /** @description Exclusive */
                            validTo: string | null;
                            /** @description How many days a copy lasts from its issue */
                            validDays: number | null;
                            /** @description Set for a first-come coupon */
                            totalLimit: number | null;
                            broadcastId: string | null;
                            perUserLimit: number;
                            /** @description Kept only while totalLimit is set */
                            claimedCount: number;
                            /** @description Whether any member has had a copy */
                            isIssued: boolean;
                        }[];
                        nextCursor: string | null;
                    };
                };
            };
        };
    };
    createCoupon: {
        parameters: {
            query?: never;
            header: {
                "idempotency-key": string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    name: string;
                    /** @enum {string} */
                    source: "welcome" | "monthly" | "product" | "event";
                    /** @enum {string} */
                    appliesTo: "line" | "cart";
                    /** @enum {string} */
                    kind: "amount" | "percent";
                    value: number;
                    maxDiscount: number | null;
                    minOrder: number;
                    /** @description Null for all products */
                    productScope: string[] | null;
                    levelRequired: ("welcome" | "silver" | "gold" | "vip") | null;
                    /** Format: date-time */
                    validFrom: string;
                    /** @description Exclusive */
                    validTo: string | null;
                    /** @description The broadcast's times replace validFrom and validTo */
                    broadcastId: string | null;
                    validDays: number | null;
                    perUserLimit: number;
                    totalLimit: number | null;
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        id: string;
                        version: number;
                        name: string;
                        /** @enum {string} */
                        source: "welcome" | "monthly" | "product" | "event";
                        /** @enum {string} */
                        appliesTo: "line" | "cart";
                        /** @enum {string} */
                        kind: "amount" | "percent";
                        value: number;
                        maxDiscount: number | null;
                        minOrder: number;
                        levelRequired: ("welcome" | "silver" | "gold" | "vip") | null;
                        /** Format: date-time */
                        validFrom: string;
                        /** @description Exclusive */
                        validTo: string | null;
                        /** @description How many days a copy lasts from its issue */
                        validDays: number | null;
                        /** @description Set for a first-come coupon */
                        totalLimit: number | null;
                        productScope: string[] | null;
                        broadcastId: string | null;
                        perUserLimit: number;
                        /** @description Kept only while totalLimit is set */
                        claimedCount: number;
                        /** @description Whether any member has had a copy */
                        isIssued: boolean;
                    };
                };
            };
        };
    };
    getStaffCoupon: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        id: string;
                        version: number;
                        name: string;
                        /** @enum {string} */
                        source: "welcome" | "monthly" | "product" | "event";
                        /** @enum {string} */
                        appliesTo: "line" | "cart";
                        /** @enum {string} */
                        kind: "amount" | "percent";
                        value: number;
                        maxDiscount: number | null;
                        minOrder: number;
                        levelRequired: ("welcome" | "silver" | "gold" | "vip") | null;
                        /** Format: date-time */
                        validFrom: string;
                        /** @description Exclusive */
                        validTo: string | null;
                        /** @description How many days a copy lasts from its issue */
                        validDays: number | null;
                        /** @description Set for a first-come coupon */
                        totalLimit: number | null;
                        productScope: string[] | null;
                        broadcastId: string | null;
                        perUserLimit: number;
                        /** @description Kept only while totalLimit is set */
                        claimedCount: number;
                        /** @description Whether any member has had a copy */
                        isIssued: boolean;
                    };
                };
            };
        };
    };
    updateCoupon: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    name: string;
                    /** @enum {string} */
                    source: "welcome" | "monthly" | "product" | "event";
                    /** @enum {string} */
                    appliesTo: "line" | "cart";
                    /** @enum {string} */
                    kind: "amount" | "percent";
                    value: number;
                    maxDiscount: number | null;
                    minOrder: number;
                    /** @description Null for all products */
                    productScope: string[] | null;
                    levelRequired: ("welcome" | "silver" | "gold" | "vip") | null;
                    /** Format: date-time */
                    validFrom: string;
                    /** @description Exclusive */
                    validTo: string | null;
                    /** @description The broadcast's times replace validFrom and validTo */
                    broadcastId: string | null;
                    validDays: number | null;
                    perUserLimit: number;
                    totalLimit: number | null;
                    /** @description The version that the editor loaded */
                    version: number;
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        id: string;
                        version: number;
                        name: string;
                        /** @enum {string} */
                        source: "welcome" | "monthly" | "product" | "event";
                        /** @enum {string} */
                        appliesTo: "line" | "cart";
                        /** @enum {string} */
                        kind: "amount" | "percent";
                        value: number;
                        maxDiscount: number | null;
                        minOrder: number;
                        levelRequired: ("welcome" | "silver" | "gold" | "vip") | null;
                        /** Format: date-time */
                        validFrom: string;
                        /** @description Exclusive */
                        validTo: string | null;
                        /** @description How many days a copy lasts from its issue */
                        validDays: number | null;
                        /** @description Set for a first-come coupon */
                        totalLimit: number | null;
                        productScope: string[] | null;
                        broadcastId: string | null;
                        perUserLimit: number;
                        /** @description Kept only while totalLimit is set */
                        claimedCount: number;
                        /** @description Whether any member has had a copy */
                        isIssued: boolean;
                    };
                };
            };
        };
    };
    deleteCoupon: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** Format: uuid */
                        id: string;
                    };
                };
            };
        };
    };
    listStaffCardBenefits: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: {
                            id: string;
                            version: number;
                            /** @enum {string} */
                            paymentMethod: "applePay" | "card" | "bankTransfer";
                            discountPercent: number;
                            maxDiscount: number;
                            minOrder: number;
                            /**
                             * Format: date-time
                             * @description Exclusive
                             */
                            validTo: string;
                            isMethodOffered: boolean;
                        }[];
                        nextCursor: string | null;
                    };
                };
            };
        };
    };
    createCardBenefit: {
        parameters: {
            query?: never;
            header: {
                "idempotency-key": string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** @enum {string} */
                    paymentMethod: "applePay" | "card" | "bankTransfer";
                    discountPercent: number;
                    maxDiscount: number;
                    minOrder: number;
                    /**
                     * Format: date-time
                     * @description Exclusive
                     */
                    validTo: string;
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        id: string;
                        version: number;
                        /** @enum {string} */
                        paymentMethod: "applePay" | "card" | "bankTransfer";
                        discountPercent: number;
                        maxDiscount: number;
                        minOrder: number;
                        /**
                         * Format: date-time
                         * @description Exclusive
                         */
                        validTo: string;
                        isMethodOffered: boolean;
                    };
                };
            };
        };
    };
    getStaffCardBenefit: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        id: string;
                        version: number;
                        /** @enum {string} */
                        paymentMethod: "applePay" | "card" | "bankTransfer";
                        discountPercent: number;
                        maxDiscount: number;
                        minOrder: number;
                        /**
                         * Format: date-time
                         * @description Exclusive
                         */
                        validTo: string;
                        isMethodOffered: boolean;
                    };
                };
            };
        };
    };
    updateCardBenefit: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** @enum {string} */
                    paymentMethod: "applePay" | "card" | "bankTransfer";
                    discountPercent: number;
                    maxDiscount: number;
                    minOrder: number;
                    /**
                     * Format: date-time
                     * @description Exclusive
                     */
                    validTo: string;
                    /** @description The version that the editor loaded */
                    version: number;
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        id: string;
                        version: number;
                        /** @enum {string} */
                        paymentMethod: "applePay" | "card" | "bankTransfer";
                        discountPercent: number;
                        maxDiscount: number;
                        minOrder: number;
                        /**
                         * Format: date-time
                         * @description Exclusive
                         */
                        validTo: string;
                        isMethodOffered: boolean;
                    };
                };
            };
        };
    };
    deleteCardBenefit: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** Format: uuid */
                        id: string;
                    };
                };
            };
        };
    };
    sendVerificationCode: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    phone: string;
                    /**
                     * @default ko
                     * @enum {string}
                     */
                    language?: "ko" | "en";
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** Format: uuid */
                        verificationId: string;
                        /** Format: date-time */
                        expiresAt: string;
                    };
                };
            };
        };
    };
    confirmVerificationCode: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** Format: uuid */
                    verificationId: string;
                    code: string;
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        phone: string;
                        hasAccount: boolean;
                    };
                };
            };
        };
    };
    signUp: {
        parameters: {
            query?: never;
            header?: {
                "x-session-transport"?: "bearer" | "cookie";
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** Format: uuid */
                    verificationId: string;
                    name: string;
                    /** Format: email */
                    email: string;
                    password: string;
                    consents: {
                        marketing: boolean;
                        nightMarketing: boolean;
                        /** @enum {boolean} */
                        age14: true;
                        /** @enum {boolean} */
                        terms: true;
                        /** @enum {boolean} */
                        privacy: true;
                    };
                    /** @default  */
                    deviceName?: string;
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        user: components["schemas"]["SessionUser"];
                        token: string | null;
                        welcomeCouponCount: number;
                    };
                };
            };
        };
    };
    getSession: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        user: components["schemas"]["SessionUser"] | null;
                    };
                };
            };
        };
    };
    signIn: {
        parameters: {
            query?: never;
            header?: {
                "x-session-transport"?: "bearer" | "cookie";
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** Format: email */
                    email: string;
                    password: string;
                    /** @default  */
                    deviceName?: string;
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        user: components["schemas"]["SessionUser"];
                        token: string | null;
                    };
                };
            };
        };
    };
    signOut: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
        };
    };
    listSessions: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["DeviceSession"][];
                        nextCursor: string | null;
                    };
                };
            };
        };
    };
    revokeOtherSessions: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
        };
    };
    revokeSession: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
        };
    };
    findEmail: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** Format: uuid */
                    verificationId: string;
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        maskedEmail: string;
                    };
                };
            };
        };
    };
    requestPasswordResetByPhone: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** Format: uuid */
                    verificationId: string;
                    /**
                     * @default ko
                     * @enum {string}
                     */
                    language?: "ko" | "en";
                };
            };
        };
        responses: {
            /** @description Default Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
        };
    };
    requestPasswordReset: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** Format: email */
                    email: string;
                    /**
                     * @default ko
                     * @enum {string}
                     */
                    language?: "ko" | "en";
                };
            };
        };
        responses: {
            /** @description Default Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
        };
    };
    resetPassword: {
        parameters: {
            query?: never;
            header?: {
                "x-session-transport"?: "bearer" | "cookie";
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    token: string;
                    password: string;
                    /** @default  */
                    deviceName?: string;
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        user: components["schemas"]["SessionUser"];
                        token: string | null;
                    };
                };
            };
        };
    };
    getAccount: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Account"];
                };
            };
        };
    };
    changeName: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    name: string;
                };
            };
        };
        responses: {
            /** @description Default Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
        };
    };
    changePhone: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** Format: uuid */
                    verificationId: string;
                };
            };
        };
        responses: {
            /** @description Default Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
        };
    };
    changePassword: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    currentPassword: string;
                    newPassword: string;
                };
            };
        };
        responses: {
            /** @description Default Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
        };
    };
    setMarketingConsents: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    marketing: boolean;
                    nightMarketing: boolean;
                };
            };
        };
        responses: {
            /** @description Default Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
        };
    };
    setBiometricEnabled: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    biometricEnabled: boolean;
                };
            };
        };
        responses: {
            /** @description Default Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
        };
    };
    searchMembers: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
                search?: string;
                joinedOn?: string & (unknown & unknown);
                role?: "member" | "consultant" | "merchandiser";
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["MemberSummary"][];
                        nextCursor: string | null;
                    };
                };
            };
        };
    };
    getMember: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MemberDetail"];
                };
            };
        };
    };
    changeRole: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** @enum {string} */
                    role: "member" | "consultant" | "merchandiser";
                };
            };
        };
        responses: {
            /** @description Default Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
        };
    };
    releasePhone: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    reason: string;
                };
            };
        };
        responses: {
            /** @description Default Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
        };
    };
    listAddresses: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        addresses: components["schemas"]["SavedAddress"][];
                    };
                };
            };
        };
    };
    addAddress: {
        parameters: {
            query?: never;
            header: {
                "idempotency-key": string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    recipientName: string;
                    recipientPhone: string;
                    address: string;
                    /** @default  */
                    addressDetail?: string;
                    /** @default  */
                    postcode?: string;
                    /** @default  */
                    deliveryNote?: string;
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SavedAddress"];
                };
            };
        };
    };
    updateAddress: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    recipientName: string;
                    recipientPhone: string;
                    address: string;
                    /** @default  */
                    addressDetail?: string;
                    /** @default  */
                    postcode?: string;
                    /** @default  */
                    deliveryNote?: string;
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SavedAddress"];
                };
            };
        };
    };
    deleteAddress: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        addresses: components["schemas"]["SavedAddress"][];
                    };
                };
            };
        };
    };
    getProductOffer: {
        parameters: {
            query?: {
                /** @description An upcoming broadcast of the product makes the offer a pre-order */
                broadcastId?: string;
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ProductOffer"];
                };
            };
        };
    };
    listCouponProducts: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["ProductCard"][];
                        nextCursor: string | null;
                    };
                };
            };
        };
    };
    getCart: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Cart"];
                };
            };
        };
    };
    addToCart: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** Format: uuid */
                    productId: string;
                    /** @default null */
                    optionId?: string | null;
                    qty: number;
                    /** @default null */
                    broadcastId?: string | null;
                    /** @default null */
                    liveStreamId?: string | null;
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Cart"];
                };
            };
        };
    };
    setCartLineQty: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    qty: number;
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Cart"];
                };
            };
        };
    };
    setCartSelection: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    lineIds: string[];
                    isSelected: boolean;
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Cart"];
                };
            };
        };
    };
    removeCartLines: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    lineIds: string[];
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Cart"];
                };
            };
        };
    };
    mergeGuestCart: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    lines: {
                        /** Format: uuid */
                        productId: string;
                        /** @default null */
                        optionId?: string | null;
                        qty: number;
                        /** @default null */
                        broadcastId?: string | null;
                        /** @default null */
                        liveStreamId?: string | null;
                        /** @default true */
                        isSelected?: boolean;
                    }[];
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        cart: components["schemas"]["Cart"];
                        /** @description The guest's lines that did not fit */
                        overflowLineCount: number;
                    };
                };
            };
        };
    };
    quoteGuestCart: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    lines: {
                        /** Format: uuid */
                        productId: string;
                        /** @default null */
                        optionId?: string | null;
                        qty: number;
                        /** @default null */
                        broadcastId?: string | null;
                        /** @default null */
                        liveStreamId?: string | null;
                        /** @default true */
                        isSelected?: boolean;
                    }[];
                    addedLine?: {
                        /** Format: uuid */
                        productId: string;
                        /** @default null */
                        optionId?: string | null;
                        qty: number;
                        /** @default null */
                        broadcastId?: string | null;
                        /** @default null */
                        liveStreamId?: string | null;
                    };
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Cart"];
                };
            };
        };
    };
    listOrders: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["OrderSummary"][];
                        nextCursor: string | null;
                    };
                };
            };
        };
    };
    placeOrder: {
        parameters: {
            query?: never;
            header: {
                "idempotency-key": string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    lines: {
                        /** Format: uuid */
                        productId: string;
                        /** @default null */
                        optionId?: string | null;
                        qty: number;
                        /** @default null */
                        broadcastId?: string | null;
                        /** @default null */
                        liveStreamId?: string | null;
                    }[];
                    /** @default [] */
                    coupons?: {
                        /** Format: uuid */
                        couponId: string;
                        skuId: string | null;
                    }[];
                    paymentMethod: ("applePay" | "card" | "bankTransfer") | null;
                    expectedTotal: number;
                    /** Format: uuid */
                    addressId?: string;
                    gift?: {
                        recipientName: string;
                        recipientPhone: string;
                        /** @default  */
                        message?: string;
                    };
                    /** @default false */
                    isFromCart?: boolean;
                    /** Format: uuid */
                    orderId?: string;
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        attempt: components["schemas"]["PaymentAttempt"];
                        session: {
                            id: string;
                            /** @enum {string} */
                            method: "applePay" | "card" | "bankTransfer";
                            amountWon: number;
                        } | null;
                    };
                };
            };
        };
    };
    getMemberTransfer: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["BankTransfer"];
                };
            };
        };
    };
    setRefundAccount: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    bankName: string;
                    accountNumber: string;
                    holderName: string;
                };
            };
        };
        responses: {
            /** @description Default Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
        };
    };
    requestCashReceipt: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** @enum {string} */
                    purpose: "incomeDeduction" | "expenseProof";
                    /** @description A mobile number for incomeDeduction, a business number for expenseProof */
                    identifier: string;
                };
            };
        };
        responses: {
            /** @description Default Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
        };
    };
    getAccountPool: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        totalCount: number;
                        availableCount: number;
                        isLow: boolean;
                    };
                };
            };
        };
    };
    listTransfers: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
                search?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: {
                            bankName: string;
                            accountNumber: string;
                            amountWon: number;
                            /** Format: date-time */
                            dueAt: string;
                            orderNumber: string | null;
                            buyerName: string | null;
                            /** Format: uuid */
                            id: string;
                            /** @enum {string} */
                            status: "unknown" | "awaitingDeposit" | "paid" | "declined" | "cancelled" | "expired" | "reversed";
                        }[];
                        nextCursor: string | null;
                    };
                };
            };
        };
    };
    getTransfer: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        bankName: string;
                        accountNumber: string;
                        amountWon: number;
                        /** Format: date-time */
                        dueAt: string;
                        orderNumber: string | null;
                        buyerName: string | null;
                        /** Format: uuid */
                        id: string;
                        /** @enum {string} */
                        status: "unknown" | "awaitingDeposit" | "paid" | "declined" | "cancelled" | "expired" | "reversed";
                    };
                };
            };
        };
    };
    setRefundAccountForMember: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    bankName: string;
                    accountNumber: string;
                    holderName: string;
                    reason: string;
                };
            };
        };
        responses: {
            /** @description Default Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
        };
    };
    confirmDeposit: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    amountWon: number;
                    /** Format: date-time */
                    depositedAt: string;
                    /** @default  */
                    depositorName?: string;
                    /** @default null */
                    transactionId?: string | null;
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {string} */
                        result: "matched" | "wrongAmount" | "late" | "second" | "unknownAccount" | "alreadyRecorded";
                    };
                };
            };
        };
    };
    listUnmatchedDeposits: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
                status?: "open" | "returned" | "dismissed";
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: {
                            orderNumber: string | null;
                            buyerName: string | null;
                            /** Format: uuid */
                            id: string;
                            attemptId: string | null;
                            accountNumber: string;
                            amountWon: number;
                            depositorName: string;
                            /** Format: date-time */
                            depositedAt: string;
                            /** @enum {string} */
                            outcome: "matched" | "wrongAmount" | "late" | "second" | "unknownAccount";
                            resolution: ("returned" | "dismissed") | null;
                            /** Format: date */
                            dueOn: string & (unknown & unknown);
                        }[];
                        nextCursor: string | null;
                    };
                };
            };
        };
    };
    getUnmatchedDeposit: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        orderNumber: string | null;
                        buyerName: string | null;
                        /** Format: uuid */
                        id: string;
                        attemptId: string | null;
                        accountNumber: string;
                        amountWon: number;
                        depositorName: string;
                        /** Format: date-time */
                        depositedAt: string;
                        /** @enum {string} */
                        outcome: "matched" | "wrongAmount" | "late" | "second" | "unknownAccount";
                        resolution: ("returned" | "dismissed") | null;
                        /** Format: date */
                        dueOn: string & (unknown & unknown);
                        refundAccount: {
                            bankName: string;
                            accountNumber: string;
                            holderName: string;
                        } | null;
                    };
                };
            };
        };
    };
    resolveDeposit: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    reason: string;
                    /** @enum {string} */
                    status: "returned" | "dismissed";
                };
            };
        };
        responses: {
            /** @description Default Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
        };
    };
    listUnsentRefunds: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: {
                            orderNumber: string | null;
                            buyerName: string | null;
                            /** Format: uuid */
                            id: string;
                            /** Format: uuid */
                            attemptId: string;
                            amountWon: number;
                            hasAccount: boolean;
                            /** Format: date */
                            dueOn: string & (unknown & unknown);
                            sentAt: string | null;
                        }[];
                        nextCursor: string | null;
                    };
                };
            };
        };
    };
    getRefund: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        orderNumber: string | null;
                        buyerName: string | null;
                        /** Format: uuid */
                        id: string;
                        /** Format: uuid */
                        attemptId: string;
                        amountWon: number;
                        hasAccount: boolean;
                        /** Format: date */
                        dueOn: string & (unknown & unknown);
                        sentAt: string | null;
                        refundAccount: {
                            bankName: string;
                            accountNumber: string;
                            holderName: string;
                        } | null;
                        isCashReceiptIssued: boolean;
                    };
                };
            };
        };
    };
    confirmRefundSent: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
        };
    };
    listCashReceipts: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
                status?: "requested" | "issued";
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: {
                            orderNumber: string | null;
                            buyerName: string | null;
                            /** Format: uuid */
                            id: string;
                            /** @enum {string} */
                            purpose: "incomeDeduction" | "expenseProof";
                            identifier: string;
                            /** @description What was paid, less refunds */
                            amountWon: number;
                            /** Format: date-time */
                            requestedAt: string;
                        }[];
                        nextCursor: string | null;
                    };
                };
            };
        };
    };
    markCashReceiptsIssued: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    ids: string[];
                };
            };
        };
        responses: {
            /** @description Default Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
        };
    };
    listSentGifts: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["SentGift"][];
                        nextCursor: string | null;
                    };
                };
            };
        };
    };
    listReceivedGifts: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["ReceivedGift"][];
                        nextCursor: string | null;
                    };
                };
            };
        };
    };
    getSentGift: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SentGift"];
                };
            };
        };
    };
    getGiftByCode: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                code: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ReceivedGift"];
                };
            };
        };
    };
    acceptGift: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                code: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    recipientName: string;
                    recipientPhone: string;
                    address: string;
                    /** @default  */
                    addressDetail?: string;
                    /** @default  */
                    postcode?: string;
                    /** @default  */
                    deliveryNote?: string;
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ReceivedGift"];
                };
            };
        };
    };
    declineGift: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                code: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ReceivedGift"];
                };
            };
        };
    };
    getMembership: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Membership"];
                };
            };
        };
    };
    listLevelBenefits: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["LevelBenefits"][];
                };
            };
        };
    };
    listSavedProductIds: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        wishlist: string[];
                        restockAlerts: string[];
                    };
                };
            };
        };
    };
    listSavedProducts: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
            };
            header?: never;
            path: {
                list: "wishlist" | "restockAlerts";
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["ProductCard"][];
                        nextCursor: string | null;
                    };
                };
            };
        };
    };
    saveProduct: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                list: "wishlist" | "restockAlerts";
                productId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
        };
    };
    removeSavedProduct: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                list: "wishlist" | "restockAlerts";
                productId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
        };
    };
    listRecentlyViewed: {
        parameters: {
            query: {
                /** @description Comma-separated product ids */
                ids: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["ProductCard"][];
                        nextCursor: string | null;
                    };
                };
            };
        };
    };
    getSchedule: {
        parameters: {
            query: {
                startsAt: string;
                endsAt: string;
                channel?: "tv" | "shopPlus";
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Schedule"];
                };
            };
        };
    };
    getBroadcast: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        broadcast: components["schemas"]["Broadcast"];
                        streamUrl?: string;
                    };
                };
            };
        };
    };
    listBroadcastAlarms: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: {
                            id: string;
                            title: string;
                            /** @enum {string} */
                            channel: "tv" | "shopPlus";
                            /** Format: date-time */
                            startsAt: string;
                            /** Format: date-time */
                            endsAt: string;
                            image: string | null;
                        }[];
                    };
                };
            };
        };
    };
    setBroadcastAlarm: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
        };
    };
    removeBroadcastAlarm: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
        };
    };
    listStaffBroadcasts: {
        parameters: {
            query: {
                channel: "tv" | "shopPlus";
                day: string & (unknown & unknown);
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["StaffBroadcast"][];
                    };
                };
            };
        };
    };
    createBroadcast: {
        parameters: {
            query?: never;
            header: {
                "idempotency-key": string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    title: string;
                    /** @enum {string} */
                    channel: "tv" | "shopPlus";
                    /** Format: date-time */
                    startsAt: string;
                    durationMinutes: number;
                    /** @description The first is the main product */
                    productIds: string[];
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["StaffBroadcast"];
                };
            };
        };
    };
    getStaffBroadcast: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["StaffBroadcast"];
                };
            };
        };
    };
    updateBroadcast: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    title: string;
                    /** @enum {string} */
                    channel: "tv" | "shopPlus";
                    /** Format: date-time */
                    startsAt: string;
                    durationMinutes: number;
                    /** @description The first is the main product */
                    productIds: string[];
                    version: number;
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["StaffBroadcast"];
                };
            };
        };
    };
    deleteBroadcast: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
        };
    };
    extendBroadcast: {
        parameters: {
            query?: never;
            header: {
                "idempotency-key": string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    minutes: number;
                };
            };
        };
        responses: {
            /** @description Default Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
        };
    };
    copyBroadcastDay: {
        parameters: {
            query?: never;
            header: {
                "idempotency-key": string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** @enum {string} */
                    channel: "tv" | "shopPlus";
                    /** Format: date */
                    day: string & (unknown & unknown);
                    /** Format: date */
                    targetDay: string & (unknown & unknown);
                };
            };
        };
        responses: {
            /** @description Default Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
        };
    };
    listChannels: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: {
                            /** @enum {string} */
                            id: "tv" | "shopPlus";
                            streamUrl: string | null;
                            version: number;
                        }[];
                        nextCursor: string | null;
                    };
                };
            };
        };
    };
    getChannel: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: "tv" | "shopPlus";
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {string} */
                        id: "tv" | "shopPlus";
                        streamUrl: string | null;
                        version: number;
                    };
                };
            };
        };
    };
    updateChannel: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: "tv" | "shopPlus";
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    streamUrl: string | null;
                    version: number;
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {string} */
                        id: "tv" | "shopPlus";
                        streamUrl: string | null;
                        version: number;
                    };
                };
            };
        };
    };
    listProducts: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
                /** @description Words that the title must contain, in any order */
                q?: string;
                categoryId?: string;
                fastShip?: string;
                onAir?: string;
                /** @description Without `q`, relevance is popularity */
                sort?: "relevance" | "popularity" | "discount" | "priceAsc" | "priceDesc" | "newest";
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["ProductCard"][];
                        nextCursor: string | null;
                        /** @description `q` retyped on a Korean keyboard, when that finds products and `q` finds none */
                        correctedQuery: string | null;
                    };
                };
            };
        };
    };
    getSearchSuggestions: {
        parameters: {
            query: {
                q: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @description Queries that complete the last word of `q` */
                        keywords: string[];
                        products: {
                            id: string;
                            title: string;
                            image: string | null;
                        }[];
                    };
                };
            };
        };
    };
    listLiveStreams: {
        parameters: {
            query: {
                cursor?: string;
                limit?: number;
                /** @description `ended` lists only the streams that have a replay */
                status: "live" | "scheduled" | "ended";
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["LiveSummary"][];
                        nextCursor: string | null;
                    };
                };
            };
        };
    };
    getLiveStream: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        state: components["schemas"]["LiveState"];
                        products: components["schemas"]["ProductCard"][];
                    };
                };
            };
        };
    };
    getLiveRecordingFile: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
                fileName: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
        };
    };
    listLiveAlarms: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: {
                            id: string;
                            title: string;
                            hostName: string;
                            /** @enum {string} */
                            status: "live" | "scheduled" | "ended";
                            /** Format: date-time */
                            startsAt: string;
                        }[];
                    };
                };
            };
        };
    };
    setLiveAlarm: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
        };
    };
    removeLiveAlarm: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
        };
    };
    listLiveMessages: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["LiveMessage"][];
                    };
                };
            };
        };
    };
    postLiveMessage: {
        parameters: {
            query?: never;
            header: {
                "idempotency-key": string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    text: string;
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["LiveMessage"];
                };
            };
        };
    };
    getLiveDrop: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
                couponId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ClaimableCoupon"];
                };
            };
        };
    };
    claimLiveDrop: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
                couponId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ClaimableCoupon"];
                };
            };
        };
    };
    authorizePublisher: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    action: string;
                    path: string;
                    password: string;
                };
            };
        };
        responses: {
            /** @description Default Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
        };
    };
    listStaffLiveStreams: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
                search?: string;
                status?: "live" | "scheduled" | "ended";
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: {
                            id: string;
                            title: string;
                            hostName: string;
                            /** @enum {string} */
                            status: "live" | "scheduled" | "ended";
                            /** Format: date-time */
                            startsAt: string;
                        }[];
                        nextCursor: string | null;
                    };
                };
            };
        };
    };
    createLiveStream: {
        parameters: {
            query?: never;
            header: {
                "idempotency-key": string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    title: string;
                    hostName: string;
                    /** Format: date-time */
                    startsAt: string;
                    /** @description The first is the main product */
                    productIds: string[];
                    /** @description An HLS address, or null to publish to the mall's media server */
                    streamUrl: string | null;
                    /** @description Takes precedence over the recording */
                    replayUrl: string | null;
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["StaffLiveStream"];
                };
            };
        };
    };
    getStaffLiveStream: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["StaffLiveStream"];
                };
            };
        };
    };
    updateLiveStream: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    title: string;
                    hostName: string;
                    /** Format: date-time */
                    startsAt: string;
                    /** @description The first is the main product */
                    productIds: string[];
                    /** @description An HLS address, or null to publish to the mall's media server */
                    streamUrl: string | null;
                    /** @description Takes precedence over the recording */
                    replayUrl: string | null;
                    version: number;
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["StaffLiveStream"];
                };
            };
        };
    };
    deleteLiveStream: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
        };
    };
    startLiveStream: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
        };
    };
    endLiveStream: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
        };
    };
    rotateLiveStreamKey: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
        };
    };
    updateLiveControls: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    notice?: string;
                    pinnedProductId?: string | null;
                    slowModeSeconds?: number;
                };
            };
        };
        responses: {
            /** @description Default Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
        };
    };
    dropLiveCoupon: {
        parameters: {
            query?: never;
            header: {
                "idempotency-key": string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** @description The discount in won */
                    value: number;
                    minOrder: number;
                    totalLimit: number;
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        id: string;
                    };
                };
            };
        };
    };
    getLiveReport: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        minutes: {
                            /** Format: date-time */
                            startsAt: string;
                            viewerCount: number;
                            orderCount: number;
                            salesWon: number;
                        }[];
                        drops: {
                            id: string;
                            value: number;
                            totalLimit: number | null;
                            claimedCount: number;
                        }[];
                        mutedMembers: {
                            id: string;
                            /** @description Masked */
                            name: string;
                        }[];
                    };
                };
            };
        };
    };
    deleteLiveMessage: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
                messageId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
        };
    };
    muteLiveAuthor: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
                messageId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
        };
    };
    unmuteLiveMember: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
                userId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
        };
    };
    getLiveWordList: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @description Separated by commas or line breaks */
                        bannedWords: string;
                        /** @description Separated by commas or line breaks */
                        allowedWords: string;
                        version: number;
                    };
                };
            };
        };
    };
    updateLiveWordList: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** @description Separated by commas or line breaks */
                    bannedWords: string;
                    /** @description Separated by commas or line breaks */
                    allowedWords: string;
                    version: number;
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @description Separated by commas or line breaks */
                        bannedWords: string;
                        /** @description Separated by commas or line breaks */
                        allowedWords: string;
                        version: number;
                    };
                };
            };
        };
    };
    getReviewSummary: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        reviewCount: number;
                        average: number | null;
                        /** @description The number of reviews with 1 star, 2 stars and so on */
                        ratingCounts: number[];
                        photoIds: string[];
                        latestReviews: components["schemas"]["Review"][];
                    };
                };
            };
        };
    };
    listProductReviews: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
                sort?: "newest" | "highest" | "lowest";
                filter?: "all" | "photos";
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["Review"][];
                        nextCursor: string | null;
                    };
                };
            };
        };
    };
    listUnreviewedLines: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["ReviewLine"][];
                        nextCursor: string | null;
                    };
                };
            };
        };
    };
    listOrderReviewLines: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ReviewLine"][];
                };
            };
        };
    };
    getReviewLine: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ReviewLine"];
                };
            };
        };
    };
    createReview: {
        parameters: {
            query?: never;
            header: {
                "idempotency-key": string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    rating: number;
                    text: string;
                    photoIds: string[];
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** Format: uuid */
                        id: string;
                    };
                };
            };
        };
    };
    listOwnReviews: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: {
                            /** Format: uuid */
                            id: string;
                            /** @description Masked */
                            authorName: string;
                            isMine: boolean;
                            rating: number;
                            text: string;
                            photoIds: string[];
                            optionLabel: string | null;
                            /** Format: date-time */
                            createdAt: string;
                            isEdited: boolean;
                            orderLineId: string | null;
                            /** Format: uuid */
                            productId: string;
                            title: string;
                            image: string | null;
                            hiddenReason: string | null;
                        }[];
                        nextCursor: string | null;
                    };
                };
            };
        };
    };
    updateReview: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    rating: number;
                    text: string;
                    photoIds: string[];
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** Format: uuid */
                        id: string;
                    };
                };
            };
        };
    };
    deleteReview: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
        };
    };
    listProductInquiries: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["InquirySummary"][];
                        nextCursor: string | null;
                    };
                };
            };
        };
    };
    listMyInquiries: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["InquirySummary"][];
                        nextCursor: string | null;
                    };
                };
            };
        };
    };
    createInquiry: {
        parameters: {
            query?: never;
            header: {
                "idempotency-key": string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    body: string;
                    /** @default [] */
                    photoIds?: string[];
                    productId?: string | null;
                    orderId?: string | null;
                    title: string;
                    /**
                     * @description Only a question with a productId and no orderId can be public
                     * @default true
                     */
                    isPrivate?: boolean;
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** Format: uuid */
                        id: string;
                    };
                };
            };
        };
    };
    getInquiry: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Inquiry"];
                };
            };
        };
    };
    deleteInquiry: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
        };
    };
    addInquiryFollowUp: {
        parameters: {
            query?: never;
            header: {
                "idempotency-key": string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    body: string;
                    /** @default [] */
                    photoIds?: string[];
                };
            };
        };
        responses: {
            /** @description Default Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
        };
    };
    listInquiryQueue: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
                status?: "open" | "answered";
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["InquirySummary"][];
                        nextCursor: string | null;
                    };
                };
            };
        };
    };
    getStaffInquiry: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** Format: uuid */
                        id: string;
                        /** @description Null for another member's private inquiry */
                        title: string | null;
                        /** @enum {string} */
                        status: "open" | "answered";
                        isPrivate: boolean;
                        isMine: boolean;
                        /** @description Masked */
                        authorName: string;
                        /** @enum {string} */
                        kind: "product" | "order" | "general";
                        /** Format: date-time */
                        createdAt: string;
                        /** Format: date-time */
                        statusChangedAt: string;
                        product: {
                            /** Format: uuid */
                            id: string;
                            title: string;
                            image: string | null;
                        } | null;
                        order: {
                            /** Format: uuid */
                            id: string;
                            title: string;
                            image: string | null;
                            number: string;
                            /** @enum {string} */
                            status: "pending" | "paid" | "preparing" | "shipped" | "delivered" | "cancelled" | "returned";
                            total: number;
                        } | null;
                        posts: {
                            /** Format: uuid */
                            id: string;
                            isAnswer: boolean;
                            body: string;
                            photoIds: string[];
                            /** Format: date-time */
                            createdAt: string;
                        }[];
                        member: {
                            /** Format: uuid */
                            id: string;
                            name: string;
                            /** @enum {string} */
                            level: "welcome" | "silver" | "gold" | "vip";
                            recentOrders: {
                                /** Format: uuid */
                                id: string;
                                title: string;
                                image: string | null;
                                number: string;
                                /** @enum {string} */
                                status: "pending" | "paid" | "preparing" | "shipped" | "delivered" | "cancelled" | "returned";
                                total: number;
                            }[];
                        };
                    };
                };
            };
        };
    };
    answerInquiry: {
        parameters: {
            query?: never;
            header: {
                "idempotency-key": string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    body: string;
                    /** @default [] */
                    photoIds?: string[];
                };
            };
        };
        responses: {
            /** @description Default Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
        };
    };
    makeInquiryPrivate: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    reason: string;
                };
            };
        };
        responses: {
            /** @description Default Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
        };
    };
    getChatStatus: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        hours: {
                            /** @description Minutes after 00:00 KST */
                            openingMinute: number;
                            closingMinute: number;
                            opensOnWeekends: boolean;
                            opensOnHolidays: boolean;
                            afterHoursMessage: string;
                        };
                        isOpen: boolean;
                        /** @description The caller's latest thread */
                        threadId: string | null;
                    };
                };
            };
        };
    };
    sendChatMessage: {
        parameters: {
            query?: never;
            header: {
                "idempotency-key": string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    productId?: string | null;
                    orderId?: string | null;
                    /** @default  */
                    text?: string;
                    /** @default [] */
                    photoIds?: string[];
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ChatMessage"];
                };
            };
        };
    };
    listChatThreads: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["ThreadSummary"][];
                        nextCursor: string | null;
                    };
                };
            };
        };
    };
    listChatMessages: {
        parameters: {
            query?: {
                after?: number;
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        thread: {
                            /** Format: uuid */
                            id: string;
                            /** @enum {string} */
                            status: "waiting" | "active" | "closed";
                            consultantId: string | null;
                            consultantName: string | null;
                            /** @description 1 for the next thread to be taken. Null unless it is waiting */
                            queuePosition: number | null;
                            memberReadSequence: number;
                            consultantReadSequence: number;
                        };
                        messages: components["schemas"]["ChatMessage"][];
                        hasMore: boolean;
                    };
                };
            };
        };
    };
    closeMyChatThread: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
        };
    };
    listChatQueue: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
                /** @description inbox has the waiting threads and the caller's own */
                view?: "inbox" | "active" | "closed";
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: {
                            /** Format: uuid */
                            id: string;
                            /** @enum {string} */
                            status: "waiting" | "active" | "closed";
                            consultantName: string | null;
                            /** @description Empty where the last message is only an attachment */
                            lastText: string;
                            /** Format: date-time */
                            lastMessageAt: string;
                            unreadCount: number;
                            /** @description Masked */
                            memberName: string;
                        }[];
                        nextCursor: string | null;
                    };
                };
            };
        };
    };
    getChatMember: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** Format: uuid */
                        id: string;
                        name: string;
                        /** @enum {string} */
                        level: "welcome" | "silver" | "gold" | "vip";
                        recentOrders: {
                            /** Format: uuid */
                            id: string;
                            title: string;
                            image: string | null;
                            number: string;
                            /** @enum {string} */
                            status: "pending" | "paid" | "preparing" | "shipped" | "delivered" | "cancelled" | "returned";
                            total: number;
                        }[];
                    };
                };
            };
        };
    };
    listStaffChatMessages: {
        parameters: {
            query?: {
                after?: number;
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        thread: {
                            /** Format: uuid */
                            id: string;
                            /** @enum {string} */
                            status: "waiting" | "active" | "closed";
                            consultantId: string | null;
                            consultantName: string | null;
                            /** @description 1 for the next thread to be taken. Null unless it is waiting */
                            queuePosition: number | null;
                            memberReadSequence: number;
                            consultantReadSequence: number;
                        };
                        messages: components["schemas"]["ChatMessage"][];
                        hasMore: boolean;
                    };
                };
            };
        };
    };
    sendStaffChatMessage: {
        parameters: {
            query?: never;
            header: {
                "idempotency-key": string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    productId?: string | null;
                    orderId?: string | null;
                    /** @default  */
                    text?: string;
                    /** @default [] */
                    photoIds?: string[];
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ChatMessage"];
                };
            };
        };
    };
    takeChatThread: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
        };
    };
    handOverChatThread: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** Format: uuid */
                    consultantId: string;
                };
            };
        };
        responses: {
            /** @description Default Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
        };
    };
    closeChatThread: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
        };
    };
    listConsultants: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: {
                            /** Format: uuid */
                            id: string;
                            name: string;
                        }[];
                    };
                };
            };
        };
    };
    getChatHours: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @description Minutes after 00:00 KST */
                        openingMinute: number;
                        closingMinute: number;
                        opensOnWeekends: boolean;
                        opensOnHolidays: boolean;
                        afterHoursMessage: string;
                        /** @description The version that the editor loaded */
                        version: number;
                    };
                };
            };
        };
    };
    updateChatHours: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** @description Minutes after 00:00 KST */
                    openingMinute: number;
                    closingMinute: number;
                    opensOnWeekends: boolean;
                    opensOnHolidays: boolean;
                    afterHoursMessage: string;
                    /** @description The version that the editor loaded */
                    version: number;
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @description Minutes after 00:00 KST */
                        openingMinute: number;
                        closingMinute: number;
                        opensOnWeekends: boolean;
                        opensOnHolidays: boolean;
                        afterHoursMessage: string;
                        /** @description The version that the editor loaded */
                        version: number;
                    };
                };
            };
        };
    };
    listSavedReplies: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
                search?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: {
                            title: string;
                            text: string;
                            /** @description The version that the editor loaded */
                            version: number;
                            /** Format: uuid */
                            id: string;
                        }[];
                        nextCursor: string | null;
                    };
                };
            };
        };
    };
    createSavedReply: {
        parameters: {
            query?: never;
            header: {
                "idempotency-key": string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    title: string;
                    text: string;
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        title: string;
                        text: string;
                        /** @description The version that the editor loaded */
                        version: number;
                        /** Format: uuid */
                        id: string;
                    };
                };
            };
        };
    };
    getSavedReply: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        title: string;
                        text: string;
                        /** @description The version that the editor loaded */
                        version: number;
                        /** Format: uuid */
                        id: string;
                    };
                };
            };
        };
    };
    updateSavedReply: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    title: string;
                    text: string;
                    /** @description The version that the editor loaded */
                    version: number;
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        title: string;
                        text: string;
                        /** @description The version that the editor loaded */
                        version: number;
                        /** Format: uuid */
                        id: string;
                    };
                };
            };
        };
    };
    deleteSavedReply: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
        };
    };
    listPosts: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
                filter?: "all" | "mine";
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["Post"][];
                        nextCursor: string | null;
                    };
                };
            };
        };
    };
    createPost: {
        parameters: {
            query?: never;
            header: {
                "idempotency-key": string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    text: string;
                    photoIds: string[];
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** Format: uuid */
                        id: string;
                    };
                };
            };
        };
    };
    getPost: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Post"];
                };
            };
        };
    };
    deletePost: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
        };
    };
    likePost: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
        };
    };
    unlikePost: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
        };
    };
    listComments: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["PostComment"][];
                        nextCursor: string | null;
                    };
                };
            };
        };
    };
    createComment: {
        parameters: {
            query?: never;
            header: {
                "idempotency-key": string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    text: string;
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** Format: uuid */
                        id: string;
                    };
                };
            };
        };
    };
    deleteComment: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
        };
    };
    listBlockedMembers: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: {
                            /** Format: uuid */
                            id: string;
                            /** @description Masked */
                            name: string;
                        }[];
                        nextCursor: string | null;
                    };
                };
            };
        };
    };
    blockMember: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
        };
    };
    unblockMember: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
        };
    };
    listEvents: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
                period?: "current" | "past";
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["EventSummary"][];
                        nextCursor: string | null;
                    };
                };
            };
        };
    };
    getEvent: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["EventDetail"];
                };
            };
        };
    };
    applyToEvent: {
        parameters: {
            query?: never;
            header: {
                "idempotency-key": string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** @default  */
                    comment?: string;
                    /** @description Required for an experience group */
                    addressId?: string | null;
                    /** @description Required for an experience group whose product has options */
                    optionId?: string | null;
                };
            };
        };
        responses: {
            /** @description Default Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
        };
    };
    listEnteredEvents: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["EventSummary"][];
                        nextCursor: string | null;
                    };
                };
            };
        };
    };
    listStaffEvents: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
                search?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["StaffEvent"][];
                        nextCursor: string | null;
                    };
                };
            };
        };
    };
    createEvent: {
        parameters: {
            query?: never;
            header: {
                "idempotency-key": string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** @enum {string} */
                    type: "event" | "experienceGroup";
                    title: string;
                    description: string;
                    levelRequired: ("welcome" | "silver" | "gold" | "vip") | null;
                    /** @description The number of winners */
                    capacity: number;
                    /** Format: date-time */
                    opensAt: string;
                    /** Format: date-time */
                    applyUntil: string;
                    /** @description Ignored unless the type is experienceGroup */
                    productId: string | null;
                    couponId: string | null;
                    /** @enum {string} */
                    couponTiming: "entry" | "selection";
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["StaffEvent"];
                };
            };
        };
    };
    getStaffEvent: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["StaffEvent"];
                };
            };
        };
    };
    updateEvent: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** @enum {string} */
                    type: "event" | "experienceGroup";
                    title: string;
                    description: string;
                    levelRequired: ("welcome" | "silver" | "gold" | "vip") | null;
                    /** @description The number of winners */
                    capacity: number;
                    /** Format: date-time */
                    opensAt: string;
                    /** Format: date-time */
                    applyUntil: string;
                    /** @description Ignored unless the type is experienceGroup */
                    productId: string | null;
                    couponId: string | null;
                    /** @enum {string} */
                    couponTiming: "entry" | "selection";
                    /** @description The version that the editor loaded */
                    version: number;
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["StaffEvent"];
                };
            };
        };
    };
    deleteEvent: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** Format: uuid */
                        id: string;
                    };
                };
            };
        };
    };
    listEventEntries: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: {
                            /** Format: uuid */
                            id: string;
                            memberName: string;
                            /** @enum {string} */
                            level: "welcome" | "silver" | "gold" | "vip";
                            comment: string;
                            /** @enum {string} */
                            status: "applied" | "selected" | "notSelected";
                            isPicked: boolean;
                            /** Format: date-time */
                            appliedAt: string;
                        }[];
                        nextCursor: string | null;
                    };
                };
            };
        };
    };
    pickEventEntry: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    isPicked: boolean;
                };
            };
        };
        responses: {
            /** @description Default Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
        };
    };
    announceEventResults: {
        parameters: {
            query?: never;
            header: {
                "idempotency-key": string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** @enum {string} */
                    kind: "draw" | "selection";
                };
            };
        };
        responses: {
            /** @description Default Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
        };
    };
    reportContent: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /**
                     * Format: uuid
                     * @description A review, post or comment
                     */
                    contentId: string;
                    /** @enum {string} */
                    reason: "abuse" | "obscenity" | "advertising" | "privacy" | "other";
                };
            };
        };
        responses: {
            /** @description Default Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
        };
    };
    listModerationItems: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
                status?: "reported" | "hidden" | "all";
                kind?: "review" | "post" | "comment";
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["ModerationItem"][];
                        nextCursor: string | null;
                    };
                };
            };
        };
    };
    getModerationItem: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ModerationItem"];
                };
            };
        };
    };
    hideContent: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    reason: string;
                };
            };
        };
        responses: {
            /** @description Default Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
        };
    };
    restoreContent: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    reason: string;
                };
            };
        };
        responses: {
            /** @description Default Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
        };
    };
    dismissReports: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
        };
    };
    quoteCheckout: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    lines: {
                        /** Format: uuid */
                        productId: string;
                        /** @default null */
                        optionId?: string | null;
                        qty: number;
                        /** @default null */
                        broadcastId?: string | null;
                        /** @default null */
                        liveStreamId?: string | null;
                    }[];
                    coupons?: {
                        /** Format: uuid */
                        couponId: string;
                        skuId: string | null;
                    }[];
                    /** @enum {string} */
                    paymentMethod?: "applePay" | "card" | "bankTransfer";
                    /**
                     * @default [
                     *       "applePay",
                     *       "card",
                     *       "bankTransfer"
                     *     ]
                     */
                    deviceMethods?: ("applePay" | "card" | "bankTransfer")[];
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CheckoutQuote"];
                };
            };
        };
    };
    confirmPayment: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    authorization: string | null;
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PaymentAttempt"];
                };
            };
        };
    };
    getOrder: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["OrderDetail"];
                };
            };
        };
    };
    previewRefund: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** @enum {string} */
                    kind: "cancellation" | "return" | "exchange";
                    /** @enum {string} */
                    cause: "changeOfMind" | "faulty" | "notAsDescribed" | "unavailable";
                    lines: {
                        /** Format: uuid */
                        lineId: string;
                        qty: number;
                        /**
                         * Format: uuid
                         * @description For an exchange; the same SKU when left out
                         */
                        replacementSkuId?: string;
                    }[];
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Refund"];
                };
            };
        };
    };
    getExchangeOptions: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        options: {
                            /** Format: uuid */
                            lineId: string;
                            /** Format: uuid */
                            skuId: string;
                            label: string | null;
                            isSoldOut: boolean;
                        }[];
                    };
                };
            };
        };
    };
    requestClaim: {
        parameters: {
            query?: never;
            header: {
                "idempotency-key": string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** @enum {string} */
                    kind: "cancellation" | "return" | "exchange";
                    /** @enum {string} */
                    cause: "changeOfMind" | "faulty" | "notAsDescribed" | "unavailable";
                    lines: {
                        /** Format: uuid */
                        lineId: string;
                        qty: number;
                        /**
                         * Format: uuid
                         * @description For an exchange; the same SKU when left out
                         */
                        replacementSkuId?: string;
                    }[];
                    /** @default  */
                    reason?: string;
                    /** @description The refund that was shown */
                    expectedRefundWon: number;
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** Format: uuid */
                        id: string;
                    };
                };
            };
        };
    };
    withdrawClaim: {
        parameters: {
            query?: never;
            header: {
                "idempotency-key": string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** Format: uuid */
                        id: string;
                    };
                };
            };
        };
    };
    changeOrderAddress: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    recipientName: string;
                    recipientPhone: string;
                    address: string;
                    /** @default  */
                    addressDetail?: string;
                    /** @default  */
                    postcode?: string;
                    /** @default  */
                    deliveryNote?: string;
                };
            };
        };
        responses: {
            /** @description Default Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
        };
    };
    cancelUnpaidOrder: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
        };
    };
    searchOrders: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
                search?: string;
                status?: "pending" | "paid" | "preparing" | "shipped" | "delivered" | "cancelled" | "returned";
                from?: string & (unknown & unknown);
                /** @description Inclusive */
                to?: string & (unknown & unknown);
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: {
                            orderNumber: string;
                            buyerName: string;
                            /** @description That of the first line */
                            title: string;
                            /** Format: uuid */
                            id: string;
                            /** @enum {string} */
                            status: "pending" | "paid" | "preparing" | "shipped" | "delivered" | "cancelled" | "returned";
                            total: number;
                            /** Format: date-time */
                            createdAt: string;
                        }[];
                        nextCursor: string | null;
                    };
                };
            };
        };
    };
    getStaffOrder: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["StaffOrder"];
                };
            };
        };
    };
    previewRefundForMember: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** @enum {string} */
                    kind: "cancellation" | "return" | "exchange";
                    /** @enum {string} */
                    cause: "changeOfMind" | "faulty" | "notAsDescribed" | "unavailable";
                    lines: {
                        /** Format: uuid */
                        lineId: string;
                        qty: number;
                        /**
                         * Format: uuid
                         * @description For an exchange; the same SKU when left out
                         */
                        replacementSkuId?: string;
                    }[];
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Refund"];
                };
            };
        };
    };
    getExchangeOptionsForMember: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        options: {
                            /** Format: uuid */
                            lineId: string;
                            /** Format: uuid */
                            skuId: string;
                            label: string | null;
                            isSoldOut: boolean;
                        }[];
                    };
                };
            };
        };
    };
    requestClaimForMember: {
        parameters: {
            query?: never;
            header: {
                "idempotency-key": string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** @enum {string} */
                    kind: "cancellation" | "return" | "exchange";
                    /** @enum {string} */
                    cause: "changeOfMind" | "faulty" | "notAsDescribed" | "unavailable";
                    lines: {
                        /** Format: uuid */
                        lineId: string;
                        qty: number;
                        /**
                         * Format: uuid
                         * @description For an exchange; the same SKU when left out
                         */
                        replacementSkuId?: string;
                    }[];
                    reason: string;
                    /** @description The refund that was shown */
                    expectedRefundWon: number;
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** Format: uuid */
                        id: string;
                    };
                };
            };
        };
    };
    changeOrderAddressForMember: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    recipientName: string;
                    recipientPhone: string;
                    address: string;
                    /** @default  */
                    addressDetail?: string;
                    /** @default  */
                    postcode?: string;
                    /** @default  */
                    deliveryNote?: string;
                    reason: string;
                };
            };
        };
        responses: {
            /** @description Default Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
        };
    };
    cancelUnpaidOrderForMember: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    reason: string;
                };
            };
        };
        responses: {
            /** @description Default Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
        };
    };
    listShipments: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
                search?: string;
                status?: "paid" | "preparing" | "shipped";
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: {
                            orderNumber: string;
                            buyerName: string;
                            /** @description That of the first line */
                            title: string;
                            /** Format: uuid */
                            id: string;
                            /** @enum {string} */
                            status: "pending" | "paid" | "preparing" | "shipped" | "delivered" | "cancelled" | "returned";
                            sellerName: string;
                            /** Format: date */
                            deliveryDate: string & (unknown & unknown);
                            carrier: ("cj" | "hanjin" | "lotte" | "koreaPost" | "logen" | "kyungdong") | null;
                            trackingNumber: string | null;
                        }[];
                        nextCursor: string | null;
                    };
                };
            };
        };
    };
    prepareShipments: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    shipmentIds: string[];
                };
            };
        };
        responses: {
            /** @description Default Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
        };
    };
    shipShipments: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    shipments: {
                        /** @enum {string} */
                        carrier: "cj" | "hanjin" | "lotte" | "koreaPost" | "logen" | "kyungdong";
                        trackingNumber: string;
                        /** Format: uuid */
                        id: string;
                    }[];
                };
            };
        };
        responses: {
            /** @description Default Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
        };
    };
    deliverShipments: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    shipmentIds: string[];
                };
            };
        };
        responses: {
            /** @description Default Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
        };
    };
    listClaims: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
                search?: string;
                /** @description `open` is requested or received */
                status?: "open" | "stopping" | "requested" | "received" | "completed" | "withdrawn" | "rejected";
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: {
                            orderNumber: string;
                            buyerName: string;
                            /** @description That of the first line */
                            title: string;
                            /** Format: uuid */
                            id: string;
                            /** @enum {string} */
                            kind: "cancellation" | "return" | "exchange";
                            /** @enum {string} */
                            cause: "changeOfMind" | "faulty" | "notAsDescribed" | "unavailable";
                            /** @enum {string} */
                            status: "stopping" | "requested" | "received" | "completed" | "withdrawn" | "rejected";
                            refundWon: number;
                            dueOn: (string & (unknown & unknown)) | null;
                            /** Format: date-time */
                            createdAt: string;
                        }[];
                        nextCursor: string | null;
                    };
                };
            };
        };
    };
    receiveClaim: {
        parameters: {
            query?: never;
            header: {
                "idempotency-key": string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** Format: uuid */
                        id: string;
                    };
                };
            };
        };
    };
    completeClaim: {
        parameters: {
            query?: never;
            header: {
                "idempotency-key": string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** @description Whether the units go back into stock */
                    isResellable: boolean;
                    /** @description That of the replacement; required for an exchange */
                    tracking?: {
                        /** @enum {string} */
                        carrier: "cj" | "hanjin" | "lotte" | "koreaPost" | "logen" | "kyungdong";
                        trackingNumber: string;
                    };
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** Format: uuid */
                        id: string;
                    };
                };
            };
        };
    };
    rejectClaim: {
        parameters: {
            query?: never;
            header: {
                "idempotency-key": string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    reason: string;
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** Format: uuid */
                        id: string;
                    };
                };
            };
        };
    };
    withdrawClaimForMember: {
        parameters: {
            query?: never;
            header: {
                "idempotency-key": string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    reason: string;
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** Format: uuid */
                        id: string;
                    };
                };
            };
        };
    };
    downloadImportTemplate: {
        parameters: {
            query?: {
                format?: "xlsx" | "csv";
                language?: "ko" | "en";
            };
            header?: never;
            path: {
                kind: "products" | "trackingNumbers" | "deposits";
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
        };
    };
    listImports: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: {
                            /** Format: uuid */
                            id: string;
                            /** @enum {string} */
                            kind: "products" | "trackingNumbers" | "deposits";
                            fileName: string;
                            /** @enum {string} */
                            status: "invalid" | "ready" | "applying" | "applied" | "failed";
                            rowCount: number;
                            processedRowCount: number;
                            /** Format: date-time */
                            createdAt: string;
                        }[];
                        nextCursor: string | null;
                    };
                };
            };
        };
    };
    previewImport: {
        parameters: {
            query: {
                kind: "products" | "trackingNumbers" | "deposits";
                fileName: string;
                /** @description Ignored for an .xlsx file */
                encoding?: "utf8" | "cp949" | "utf16";
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description One file, under any field name */
        requestBody: {
            content: {
                "multipart/form-data": unknown;
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SpreadsheetImport"];
                };
            };
        };
    };
    getImport: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SpreadsheetImport"];
                };
            };
        };
    };
    applyImport: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SpreadsheetImport"];
                };
            };
        };
    };
    listSellersToExport: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        sellers: {
                            /** Format: uuid */
                            id: string;
                            name: string;
                            shipmentCount: number;
                        }[];
                    };
                };
            };
        };
    };
    listShipmentExports: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: {
                            /** Format: uuid */
                            id: string;
                            sellerName: string | null;
                            shipmentCount: number;
                            /** Format: date-time */
                            createdAt: string;
                        }[];
                        nextCursor: string | null;
                    };
                };
            };
        };
    };
    createShipmentExport: {
        parameters: {
            query?: never;
            header: {
                "idempotency-key": string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** @description Null for all sellers */
                    sellerId: string | null;
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** Format: uuid */
                        id: string;
                        sellerName: string | null;
                        shipmentCount: number;
                        /** Format: date-time */
                        createdAt: string;
                    };
                };
            };
        };
    };
    getShipmentExport: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** Format: uuid */
                        id: string;
                        sellerName: string | null;
                        shipmentCount: number;
                        /** Format: date-time */
                        createdAt: string;
                    };
                };
            };
        };
    };
    downloadShipmentExport: {
        parameters: {
            query?: {
                format?: "xlsx" | "csv";
                language?: "ko" | "en";
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
        };
    };
    getHome: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Home"];
                };
            };
        };
    };
    getProductDetail: {
        parameters: {
            query?: {
                /** @description An upcoming broadcast of the product makes the offer a pre-order */
                broadcastId?: string;
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ProductDetail"];
                };
            };
        };
    };
    previewProduct: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ProductDetail"];
                };
            };
        };
    };
    listStaffBanners: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
                search?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: {
                            id: string;
                            version: number;
                            title: string;
                            subtitle: string;
                            image: string;
                            /** @enum {string} */
                            linkKind: "product" | "category" | "event";
                            linkId: string;
                            /** Format: date-time */
                            startsAt: string;
                            endsAt: string | null;
                            position: number;
                        }[];
                        nextCursor: string | null;
                    };
                };
            };
        };
    };
    createBanner: {
        parameters: {
            query?: never;
            header: {
                "idempotency-key": string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    title: string;
                    subtitle: string;
                    image: string;
                    /** @enum {string} */
                    linkKind: "product" | "category" | "event";
                    /** Format: uuid */
                    linkId: string;
                    /** Format: date-time */
                    startsAt: string;
                    /** @description Exclusive */
                    endsAt: string | null;
                    position: number;
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        id: string;
                        version: number;
                        title: string;
                        subtitle: string;
                        image: string;
                        /** @enum {string} */
                        linkKind: "product" | "category" | "event";
                        linkId: string;
                        /** Format: date-time */
                        startsAt: string;
                        endsAt: string | null;
                        position: number;
                    };
                };
            };
        };
    };
    getStaffBanner: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        id: string;
                        version: number;
                        title: string;
                        subtitle: string;
                        image: string;
                        /** @enum {string} */
                        linkKind: "product" | "category" | "event";
                        linkId: string;
                        /** Format: date-time */
                        startsAt: string;
                        endsAt: string | null;
                        position: number;
                    };
                };
            };
        };
    };
    updateBanner: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    title: string;
                    subtitle: string;
                    image: string;
                    /** @enum {string} */
                    linkKind: "product" | "category" | "event";
                    /** Format: uuid */
                    linkId: string;
                    /** Format: date-time */
                    startsAt: string;
                    /** @description Exclusive */
                    endsAt: string | null;
                    position: number;
                    /** @description The version that the editor loaded */
                    version: number;
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        id: string;
                        version: number;
                        title: string;
                        subtitle: string;
                        image: string;
                        /** @enum {string} */
                        linkKind: "product" | "category" | "event";
                        linkId: string;
                        /** Format: date-time */
                        startsAt: string;
                        endsAt: string | null;
                        position: number;
                    };
                };
            };
        };
    };
    deleteBanner: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** Format: uuid */
                        id: string;
                    };
                };
            };
        };
    };
    previewDeletion: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @description Whether an order, a return or a refund would delay the anonymisation */
                        hasOpenOrders: boolean;
                    };
                };
            };
        };
    };
    requestDeletion: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    currentPassword: string;
                };
            };
        };
        responses: {
            /** @description Default Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
        };
    };
    getDashboard: {
        parameters: {
            query?: {
                /** @description KST days, ending with today */
                dayCount?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        days: {
                            orderCount: number;
                            salesWon: number;
                            /** Format: date */
                            day: string & (unknown & unknown);
                            chats: {
                                replyCount: number;
                                totalWaitSeconds: number;
                            };
                            inquiries: {
                                replyCount: number;
                                totalWaitSeconds: number;
                            };
                        }[];
                        /** @description The most used first */
                        coupons: {
                            id: string;
                            name: string;
                            useCount: number;
                            discountWon: number;
                        }[];
                        lowStock: {
                            skuId: string;
                            productId: string;
                            title: string;
                            optionLabel: string | null;
                            stock: number;
                        }[];
                    };
                };
            };
        };
    };
    listBroadcastSales: {
        parameters: {
            query: {
                day: string & (unknown & unknown);
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        orderCount: number;
                        salesWon: number;
                        id: string;
                        title: string;
                        /** @enum {string} */
                        channel: "tv" | "shopPlus";
                        /** Format: date-time */
                        startsAt: string;
                        /** @description One for each minute on air so far */
                        minutes: {
                            orderCount: number;
                            salesWon: number;
                        }[];
                    }[];
                };
            };
        };
    };
    receiveDepositNotice: {
        parameters: {
            query?: never;
            header: {
                /** @description HMAC-SHA256 of the body under BANK_NOTICE_SECRET, in hex */
                "x-signature": string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    accountNumber: string;
                    amountWon: number;
                    /** Format: date-time */
                    depositedAt: string;
                    /** @default  */
                    depositorName?: string;
                    transactionId: string;
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {string} */
                        result: "matched" | "wrongAmount" | "late" | "second" | "unknownAccount" | "alreadyRecorded";
                    };
                };
            };
        };
    };
}
